import type { Side } from '@/types'
import {
    ATTACK_DIRECTIONS,
    computeGoalDistanceMm,
    computeMissMm,
    getGoalLineMm,
    isInsideGoal,
} from '../geometry/goalMouth'
import { getPositionMm, type BallPath } from '../path/ballPath'
import { estimateRebound } from '../path/rebound'
import type { IndexRange } from '../track'
import {
    GOAL_AREA_DEPTH_MM,
    GOAL_LINE_MARGIN_MM,
    MIN_FAST_SPEED_MPS,
    POST_MARGIN_MM,
    type GoalTrajectory,
} from './trajectory'

/** The travel before and after a turn that tells it from noise and from dribbling. */
const MIN_TRAVEL_MM = 70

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

/** Lists the fast rebounds from the goal mouth in `range` that could be in-and-outs for `team`. */
export function findInAndOuts(path: BallPath, range: IndexRange, team: Side): GoalTrajectory[] {
    return findTurnIndexes(path, range, team).flatMap(index => {
        const rebound = estimateRebound(path, range, index, ATTACK_DIRECTIONS[team])
        const distanceMm = computeGoalDistanceMm(rebound.positionMm.x, team)
        if (
            (rebound.incomingSpeedMps < MIN_FAST_SPEED_MPS && distanceMm > 0) ||
            distanceMm > GOAL_AREA_DEPTH_MM ||
            computeMissMm(rebound.positionMm.y) > POST_MARGIN_MM
        ) {
            return []
        }
        const estimatedKind =
            distanceMm <= GOAL_LINE_MARGIN_MM ? 'reboundedFromLine' : 'reboundedNearLine'
        return {
            kind: isInsideGoal(getPositionMm(path, index)) ? 'reboundedFromGoal' : estimatedKind,
            type: 'inOut',
            team,
            tMs: rebound.tMs,
            crossingMm: { x: getGoalLineMm(team), y: rebound.positionMm.y },
        }
    })
}
