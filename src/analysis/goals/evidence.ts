import { TABLE_LENGTH_MM, type Side } from '@/types'
import { computeGoalDistanceMm } from '../geometry/goalMouth'
import type { Touch } from '../possessions/touches'
import type { Stoppage } from '../stoppages'
import type { GoalTrajectory, TrajectoryKind } from './trajectory'

// Each piece of evidence adds to the log-odds of a goal.
const TRAJECTORY_WEIGHTS: Record<TrajectoryKind, number> = {
    crossedLine: 2.5,
    vanishedAtGoal: 1,
    reboundedFromLine: 0.5,
    vanishedInFlight: -1.5,
    reboundedNearLine: -1,
    restedAtGoal: -1,
    unseenShot: -2,
}
const RESTART_WEIGHTS = {
    /** The conceding team serves from its midfield rod, or the ball is rolled in at the center. */
    serve: 1.5,
    otherMidfield: 0.5,
    videoEnd: 0,
    elsewhere: -1,
    /** The ball was only hidden. */
    sameArea: -3,
}
const LONG_ABSENCE_WEIGHT = 0.5
const SHORT_ABSENCE_WEIGHT = -0.5
const STILL_RODS_WEIGHT = 0.5
/** For each later strike: after a post or wall rebound, play goes on. */
const PLAYED_ON_WEIGHT = -2

const MIN_LONG_ABSENCE_MS = 2000
const MIDFIELD_HALF_LENGTH_MM = 170
const CENTER_LINE_MARGIN_MM = 20

function classifyRestart(
    { restartMm, isBallMoved }: Stoppage,
    team: Side,
): keyof typeof RESTART_WEIGHTS {
    if (!restartMm) {
        return 'videoEnd'
    }
    const offsetMm = computeGoalDistanceMm(restartMm.x, team) - TABLE_LENGTH_MM / 2
    if (!isBallMoved) {
        return 'sameArea'
    }
    if (Math.abs(offsetMm) > MIDFIELD_HALF_LENGTH_MM) {
        return 'elsewhere'
    }
    return offsetMm <= CENTER_LINE_MARGIN_MM ? 'serve' : 'otherMidfield'
}

function countLaterStrikes({ tMs }: GoalTrajectory, touches: readonly Touch[]): number {
    return touches.filter(
        touch =>
            touch.start.tMs > tMs &&
            touch.kind !== 'deflection' &&
            touch.releaseType !== 'controlLoss',
    ).length
}

/** Returns the probability that `trajectory` is a goal. `touches` are those before `stoppage`. */
export function computeGoalConfidence(
    trajectory: GoalTrajectory,
    stoppage: Stoppage,
    touches: readonly Touch[],
): number {
    const isLongAbsence = stoppage.endMs - stoppage.startMs >= MIN_LONG_ABSENCE_MS
    const logOdds =
        TRAJECTORY_WEIGHTS[trajectory.kind] +
        RESTART_WEIGHTS[classifyRestart(stoppage, trajectory.team)] +
        (isLongAbsence ? LONG_ABSENCE_WEIGHT : SHORT_ABSENCE_WEIGHT) +
        (stoppage.hasStillRods ? STILL_RODS_WEIGHT : 0) +
        PLAYED_ON_WEIGHT * countLaterStrikes(trajectory, touches)
    return 1 / (1 + Math.exp(-logOdds))
}
