import type { BallHint, CameraPosition, Corners } from './calibration'
import type { Goal, Possession, TrackingCoverage } from './events'
import type { BySide, TimeRange } from './table'
import type { TeamSlot } from './team'

export const SET_FORMATS = ['1v1', '2v2', 'relay'] as const
export type SetFormat = (typeof SET_FORMATS)[number]

export const SET_STATUSES = ['calibrating', 'analyzing', 'review', 'done', 'failed'] as const
export type SetStatus = (typeof SET_STATUSES)[number]

export const FAILURE_REASONS = [
    'ballNotFound',
    'unreadableVideo',
    'unsupportedVideo',
    'missingVideo',
] as const
export type FailureReason = (typeof FAILURE_REASONS)[number]

export const DEFAULT_GOALS_PER_LEG = 10

/** What the user enters before filming. */
export interface SetSetup {
    competitionId: string | null
    format: SetFormat
    cameraPosition: CameraPosition
    /** Null unless the format is a relay. */
    goalsPerLeg: number | null
    teams: BySide<TeamSlot>
}

/** One set. `startMs`, `endMs` and all its event times are times in its recording. */
export interface GameSet extends SetSetup, TimeRange {
    id: string
    /** The time of `startMs` in epoch milliseconds, which orders the sets of a match. */
    recordedAt: number
    status: SetStatus
    /** Null once the set is done. */
    recordingId: string | null
    corners: Corners | null
    /** The time of the frame on which the corners were set. */
    calibrationMs: number
    ballHint: BallHint | null
    /** Null unless the status is `failed`. */
    failureReason: FailureReason | null
    /** Confirmed goals only. */
    score: BySide<number>
    /** Null before analysis, and for a set whose goals were entered without tracking. */
    analysisVersion: number | null
    /** Null where `analysisVersion` is. */
    coverage: TrackingCoverage | null
    /** Intervals in which the rods stood still. */
    breaks: TimeRange[]
}

/** A set with its events in time order: all that its statistics are derived from. */
export interface SetRecord {
    set: GameSet
    possessions: Possession[]
    goals: Goal[]
}
