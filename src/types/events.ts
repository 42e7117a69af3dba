import type { ByRod, BySide, Point, Rod, Side, TimeRange } from './table'

export const RELEASE_TYPES = ['shot', 'pass', 'clearance', 'controlLoss'] as const
export type ReleaseType = (typeof RELEASE_TYPES)[number]

export type PossessionOutcome = 'goal' | 'pass' | 'clearance' | 'lost' | 'shotMissed'

/**
 * An immutable result of analysis; `endMs` is the release. What depends on its neighbors or on
 * review decisions (outcome, target rod, rally) is derived. Positions are in table coordinates.
 */
export interface Possession extends TimeRange {
    id: string
    team: Side
    rod: Rod
    releaseType: ReleaseType
    /** It follows a dead ball. */
    isRestart: boolean
    /** When the tempo sample starts. Null for a first-time strike or a possession with a time-out. */
    tempoStartMs: number | null
    lastStationaryAtMs: number | null
    startPosition: Point
    releasePosition: Point
    /** In meters per second along the table axes. */
    releaseVelocityMps: Point
    /** Where the released ball was first stopped or turned, or where it reached an end line. */
    endPosition: Point
    /** The share of its frames in which the ball was seen. */
    trackedFraction: number
}

export const GOAL_TYPES = ['normal', 'inOut'] as const
export type GoalType = (typeof GOAL_TYPES)[number]

export const GOAL_SOURCES = ['detected', 'manual'] as const
export type GoalSource = (typeof GOAL_SOURCES)[number]

export const GOAL_STATES = ['pending', 'confirmed', 'rejected'] as const
export type GoalState = (typeof GOAL_STATES)[number]

export interface Goal {
    id: string
    tMs: number
    /** The team whose score the goal raises, also for an own goal. */
    team: Side
    type: GoalType
    source: GoalSource
    state: GoalState
    isOwnGoal: boolean
    /** From 0 to 1; null for a manual goal. */
    confidence: number | null
    /** The possession that analysis saw sending the ball in. Null for a manual goal. */
    possessionId: string | null
}

/** The share of frames in play in which the ball was seen, from 0 to 1. */
export interface TrackingCoverage {
    overall: number
    rods: BySide<ByRod<number>>
}
