import { sum } from 'd3-array'
import { computeGoalDistanceMm } from '@/analysis/geometry/goalMouth'
import { MAX_UNESTIMATED_HOLD_MS, MIN_ABSENCE_MS } from '@/analysis/path/hiddenBall'
import type { Touch } from '@/analysis/possessions/touches'
import type { Stoppage } from '@/analysis/stoppages'
import { type Side, TABLE_LENGTH_MM } from '@/types'
import type { GoalTrajectory, TrajectoryKind } from './trajectory'

// Each piece of evidence adds its weight to the log-odds of a goal.
const TRAJECTORY_WEIGHTS: Record<TrajectoryKind, number> = {
    seenInGoal: 4,
    reboundedFromGoal: 3,
    crossedLine: 2.5,
    vanishedAtGoal: 1,
    reboundedFromLine: 0.5,
    reboundedNearLine: -1,
    restedAtGoal: -1,
    vanishedInFlight: -1.5,
    vanishedOnAttackRod: -2,
    vanishedElsewhere: -2.5,
}
const RESTART_WEIGHTS = {
    /** The conceding team serves from its midfield rod, or the ball is rolled in at the center. */
    serve: 1.5,
    /** The ball never comes back: a set ends with a goal. */
    lastBall: 1,
    scorerMidfield: 0.5,
    /** The video ends too soon to tell. */
    unknown: 0,
    elsewhere: -1,
    /** Something is seen again sooner than a ball can be served: a hand or another object. */
    tooSoon: -1.5,
    /** It comes back nearby or in flight, long after the tracker gave it up. */
    lateReturn: -2.5,
    /** The ball was only hidden. */
    none: -3.5,
}
const LONG_ABSENCE_WEIGHT = 0.5
const SHORT_ABSENCE_WEIGHT = -0.5
const STILL_RODS_WEIGHT = 0.5
/** After a post or wall rebound play goes on. After a goal, players may still stop or pass the ball. */
const LATER_TOUCH_WEIGHTS = { shot: -4, strike: -2, hold: -1 }

/** A rebound at the shooter's own end is far more often the wall than a goal. */
const OWN_IN_AND_OUT_WEIGHT = -1.5

/** A serve usually takes longer, and a hidden ball usually less. */
const MIN_LONG_ABSENCE_MS = 2000
/** A ball that merely rolls to a halt is picked up sooner. */
const MIN_HOLD_MS = 1000
/** Both midfield zones with their hysteresis. */
const MIDFIELD_HALF_LENGTH_MM = 170
const CENTER_LINE_MARGIN_MM = 20

function classifyRestart(stoppage: Stoppage, team: Side): keyof typeof RESTART_WEIGHTS {
    const { startMs, endMs, reappearance, rodsStillMs } = stoppage
    if (!reappearance) {
        return endMs - startMs >= MIN_ABSENCE_MS ? 'lastBall' : 'unknown'
    }
    if (endMs - startMs < MIN_ABSENCE_MS) {
        return 'tooSoon'
    }
    const { positionMm, isContinuous, isEstimated } = reappearance
    const offsetMm = computeGoalDistanceMm(positionMm.x, team) - TABLE_LENGTH_MM / 2
    if (Math.abs(offsetMm) > MIDFIELD_HALF_LENGTH_MM) {
        const isLate = !isEstimated && endMs - startMs >= MAX_UNESTIMATED_HOLD_MS
        return isContinuous ? (isLate ? 'lateReturn' : 'none') : 'elsewhere'
    }
    // An in-and-out can roll to where it is then served, so a nearby return proves nothing here.
    const hasPlayStopped = rodsStillMs !== null || (!isEstimated && isLongAbsence(stoppage))
    if (isContinuous && !hasPlayStopped) {
        return 'none'
    }
    return offsetMm <= CENTER_LINE_MARGIN_MM ? 'serve' : 'scorerMidfield'
}

function isLongAbsence({ startMs, endMs, reappearance }: Stoppage): boolean {
    return endMs - startMs >= (reappearance ? MIN_LONG_ABSENCE_MS : MIN_ABSENCE_MS)
}

function getAbsenceWeight(stoppage: Stoppage): number {
    if (isLongAbsence(stoppage)) {
        return LONG_ABSENCE_WEIGHT
    }
    return stoppage.reappearance ? SHORT_ABSENCE_WEIGHT : 0
}

function getLaterTouchWeight({ kind, releaseType, start, release }: Touch): number {
    if (kind === 'deflection') {
        return 0
    }
    if (releaseType === 'controlLoss') {
        return release.tMs - start.tMs >= MIN_HOLD_MS ? LATER_TOUCH_WEIGHTS.hold : 0
    }
    return releaseType === 'shot' ? LATER_TOUCH_WEIGHTS.shot : LATER_TOUCH_WEIGHTS.strike
}

function isOwnInAndOut({ type, team, tMs }: GoalTrajectory, touches: readonly Touch[]): boolean {
    const source = touches
        .filter(touch => touch.kind !== 'deflection' && touch.start.tMs <= tMs)
        .at(-1)
    return type === 'inOut' && source !== undefined && source.side !== team
}

/** Returns the probability that `trajectory` is a goal. `touches` are those before `stoppage`. */
export function computeGoalConfidence(
    trajectory: GoalTrajectory,
    stoppage: Stoppage,
    touches: readonly Touch[],
): number {
    const laterTouches = touches.filter(touch => touch.start.tMs > trajectory.tMs)
    const logOdds =
        TRAJECTORY_WEIGHTS[trajectory.kind] +
        RESTART_WEIGHTS[classifyRestart(stoppage, trajectory.team)] +
        getAbsenceWeight(stoppage) +
        (stoppage.rodsStillMs === null ? 0 : STILL_RODS_WEIGHT) +
        sum(laterTouches, getLaterTouchWeight) +
        (isOwnInAndOut(trajectory, touches) ? OWN_IN_AND_OUT_WEIGHT : 0)
    return 1 / (1 + Math.exp(-logOdds))
}
