import type { GoalType, Point, Side } from '@/types'

/** The ball's radius plus the error of a corner: this near, it may be past the line. */
export const GOAL_LINE_MARGIN_MM = 40
/** The goal's frame and the goalie rod hide a ball from this distance. */
export const GOAL_AREA_DEPTH_MM = 130
/** The error of a corner and of a position: this far outside a post, the ball may be inside. */
export const POST_MARGIN_MM = 35

/** What the ball did before a stoppage, from the strongest evidence for a goal to the weakest. */
export type TrajectoryKind =
    | 'seenInGoal'
    | 'reboundedFromGoal'
    | 'crossedLine'
    | 'vanishedAtGoal'
    | 'reboundedFromLine'
    | 'reboundedNearLine'
    | 'restedAtGoal'
    | 'vanishedInFlight'
    | 'vanishedOnAttackRod'
    | 'vanishedElsewhere'

export interface GoalTrajectory {
    kind: TrajectoryKind
    type: GoalType
    team: Side
    tMs: number
    crossingMm: Point
}
