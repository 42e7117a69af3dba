import {
    ATTACK_DIRECTIONS,
    computeGoalDistanceMm,
    computeMissMm,
    getGoalLineMm,
    isInsideGoal,
} from '@/analysis/geometry/goalMouth'
import { type BallPath, computeVelocityMps, getPositionMm } from '@/analysis/path/ballPath'
import { estimateRebound } from '@/analysis/path/rebound'
import type { IndexRange } from '@/analysis/track'
import type { Side } from '@/types'
import {
    GOAL_AREA_DEPTH_MM,
    GOAL_LINE_MARGIN_MM,
    type GoalTrajectory,
    POST_MARGIN_MM,
    type TrajectoryKind,
} from './trajectory'

/** A slower ball does not bounce out of a goal. */
const MIN_IN_AND_OUT_SPEED_MPS = 2
const MIN_ROLLING_SAMPLE_COUNT = 3
/** The travel before and after a turn that tells it from noise and from dribbling. */
const MIN_TRAVEL_MM = 70
/** Of the samples after the turn, this many steps must lead away from the goal. */
const RETURN_SAMPLE_COUNT = 12
const MIN_RETURNING_STEP_COUNT = 3
const MIN_RETURN_SPEED_MPS = 0.2

/** Returns the samples at which the ball turned back from the goal at which `team` scores. */
function findTurnIndexes(path: BallPath, range: IndexRange, team: Side): number[] {
    const turnIndexes: number[] = []
    let farthestMm = -Infinity
    let nearestMm = Infinity
    let nearestIndex = range.firstIndex
    for (let index = range.firstIndex; index <= range.lastIndex; index++) {
        const distanceMm = computeGoalDistanceMm(path.xMm[index], team)
        if (distanceMm < nearestMm && farthestMm - distanceMm >= MIN_TRAVEL_MM) {
            nearestIndex = index
            nearestMm = distanceMm
        } else if (distanceMm - nearestMm >= MIN_TRAVEL_MM) {
            turnIndexes.push(nearestIndex)
            nearestMm = Infinity
            farthestMm = distanceMm
        }
        farthestMm = Math.max(farthestMm, distanceMm)
    }
    return turnIndexes
}

/** Whether several frames show the ball rolling across the goal area, up to the end of `range`. */
function hasSlowApproach(
    path: BallPath,
    { firstIndex, lastIndex }: IndexRange,
    team: Side,
): boolean {
    const areaIndexes: number[] = []
    for (let index = lastIndex; index >= firstIndex; index--) {
        const distanceMm = computeGoalDistanceMm(path.xMm[index], team)
        if (distanceMm > GOAL_AREA_DEPTH_MM + GOAL_LINE_MARGIN_MM) {
            break
        }
        if (distanceMm > GOAL_LINE_MARGIN_MM) {
            areaIndexes.push(index)
        }
    }
    if (areaIndexes.length < MIN_ROLLING_SAMPLE_COUNT) {
        return false
    }
    const { x } = computeVelocityMps(path, areaIndexes[areaIndexes.length - 1], areaIndexes[0])
    return x * ATTACK_DIRECTIONS[team] < MIN_IN_AND_OUT_SPEED_MPS
}

/** Whether the ball is seen moving out of the goal area after the turn that starts `range`. */
function hasReturnFlight(path: BallPath, range: IndexRange, team: Side): boolean {
    const lastIndex = Math.min(range.lastIndex, range.firstIndex + RETURN_SAMPLE_COUNT)
    let returningStepCount = 0
    for (let index = range.firstIndex + 1; index < lastIndex; index++) {
        const { x, y } = computeVelocityMps(path, index, index + 1)
        const speedMps = -x * ATTACK_DIRECTIONS[team]
        returningStepCount += Number(speedMps >= Math.max(MIN_RETURN_SPEED_MPS, Math.abs(y) / 4))
    }
    const hasLeftGoalArea = path.xMm
        .subarray(range.firstIndex, range.lastIndex + 1)
        .some(xMm => computeGoalDistanceMm(xMm, team) > GOAL_AREA_DEPTH_MM)
    return hasLeftGoalArea && returningStepCount >= MIN_RETURNING_STEP_COUNT
}

function classifyTurn(path: BallPath, index: number, distanceMm: number): TrajectoryKind {
    if (isInsideGoal(getPositionMm(path, index))) {
        return 'reboundedFromGoal'
    }
    return distanceMm <= GOAL_LINE_MARGIN_MM ? 'reboundedFromLine' : 'reboundedNearLine'
}

/**
 * Lists the turns at the goal mouth in `range` that could be goals for `team`. One with a slow
 * approach or without a return flight is a normal goal, after which the tracker saw another object.
 */
export function findInAndOuts(path: BallPath, range: IndexRange, team: Side): GoalTrajectory[] {
    return findTurnIndexes(path, range, team).flatMap(index => {
        const { tMs, positionMm, incomingSpeedMps } = estimateRebound(
            path,
            range,
            index,
            ATTACK_DIRECTIONS[team],
        )
        const distanceMm = computeGoalDistanceMm(positionMm.x, team)
        if (distanceMm > GOAL_AREA_DEPTH_MM || computeMissMm(positionMm.y) > POST_MARGIN_MM) {
            return []
        }
        const isInAndOut =
            !hasSlowApproach(path, { ...range, lastIndex: index }, team) &&
            hasReturnFlight(path, { ...range, firstIndex: index }, team)
        const isFastInAndOut = isInAndOut && incomingSpeedMps >= MIN_IN_AND_OUT_SPEED_MPS
        if (distanceMm > 0 && !isFastInAndOut) {
            return []
        }
        return {
            kind: classifyTurn(path, index, distanceMm),
            type: isInAndOut ? 'inOut' : 'normal',
            team,
            tMs,
            crossingMm: { x: getGoalLineMm(team), y: positionMm.y },
        }
    })
}
