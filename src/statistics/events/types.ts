import type { Goal, Possession, PossessionOutcome, Rod, TimeRange } from '@/types'

/**
 * How a rod got the ball: after a dead ball, from another rod of its team, back from its team's own
 * release, or from the opponent's pass or clearance, shot, or loss of control.
 */
export const BALL_ORIGINS = [
    'serve',
    'teammate',
    'rebound',
    'interception',
    'block',
    'looseBall',
] as const
export type BallOrigin = (typeof BALL_ORIGINS)[number]

/** A possession with what depends on its neighbors and on the review decisions. */
export interface DerivedPossession extends Possession {
    outcome: PossessionOutcome | null
    /** The rod of the next possession, of either team. Null when the rally ends here. */
    targetRod: Rod | null
    rallyIndex: number
    origin: BallOrigin
}

export interface AttributedGoal extends Goal {
    /** The possession that sent the ball in, which for an own goal is the conceding team's. */
    possession: DerivedPossession | null
}

/** The play from a serve to a goal or a dead ball. An unattributed goal may be a rally alone. */
export interface Rally extends TimeRange {
    possessions: DerivedPossession[]
    goal: AttributedGoal | null
}
