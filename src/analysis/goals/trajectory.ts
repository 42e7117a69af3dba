import { SIDES, type GoalType, type Point, type Side } from '@/types'
import {
    ATTACK_DIRECTIONS,
    computeGoalDistanceMm,
    computeMissMm,
    getGoalLineMm,
    projectToGoalLine,
} from '../geometry/goalMouth'
import { getPositionMm, type BallPath } from '../path/ballPath'
import { measureLocalVelocity } from '../path/motion'
import { estimateRebound } from '../path/rebound'
import type { IndexRange } from '../track'

/** The ball's radius plus the error of a corner: this near, it may be past the line. */
const GOAL_LINE_MARGIN_MM = 40
/** The goal's frame and the goalie rod hide a ball from this distance. */
const GOAL_AREA_DEPTH_MM = 130
/** From the attack rod's zone a shot can reach the goal without being seen. */
const MAX_UNSEEN_SHOT_MM = 470
const POST_MARGIN_MM = 35
/** A projected crossing is off by up to this share of the distance still to fly. */
const PROJECTION_ERROR_RATIO = 0.3
const MIN_APPROACH_SPEED_MPS = 0.1
const MIN_FAST_SPEED_MPS = 2
const VELOCITY_DISTANCE_MM = 25
const VELOCITY_WINDOW_MS = 150
/** Players notice an in-and-out and take the ball within this time. */
const MAX_REBOUND_AGE_MS = 7000
const MIN_REBOUND_TRAVEL_MM = 80

/** How a ball was last seen near a goal, from the strongest evidence to the weakest. */
export type TrajectoryKind =
    | 'crossedLine'
    | 'vanishedAtGoal'
    | 'reboundedFromLine'
    | 'vanishedInFlight'
    | 'reboundedNearLine'
    | 'restedAtGoal'
    | 'unseenShot'

export interface GoalTrajectory {
    kind: TrajectoryKind
    type: GoalType
    team: Side
    tMs: number
    crossingMm: Point
}

function classifyVanishing(
    path: BallPath,
    distanceMm: number,
    speedMps: number,
): TrajectoryKind | null {
    const shortfallMm = distanceMm - Math.max(0, speedMps) * path.sampleIntervalMs
    const isApproaching = speedMps >= MIN_APPROACH_SPEED_MPS
    if (shortfallMm <= (isApproaching ? GOAL_LINE_MARGIN_MM : GOAL_LINE_MARGIN_MM / 4)) {
        return 'crossedLine'
    }
    if (shortfallMm <= GOAL_AREA_DEPTH_MM) {
        return isApproaching ? 'vanishedAtGoal' : 'restedAtGoal'
    }
    if (speedMps >= MIN_FAST_SPEED_MPS) {
        return 'vanishedInFlight'
    }
    return distanceMm <= MAX_UNSEEN_SHOT_MM && speedMps > -1 ? 'unseenShot' : null
}

/** Returns how the end of `segment` could be a goal for `team`, or null if it cannot. */
function findVanishing(path: BallPath, segment: IndexRange, team: Side): GoalTrajectory | null {
    const scan = { fromIndex: segment.lastIndex, toIndex: segment.firstIndex }
    const velocity = measureLocalVelocity(path, scan, VELOCITY_DISTANCE_MM, VELOCITY_WINDOW_MS)
    const positionMm = getPositionMm(path, segment.lastIndex)
    const distanceMm = Math.max(0, computeGoalDistanceMm(positionMm.x, team))
    const speedMps = velocity.x * ATTACK_DIRECTIONS[team]
    const kind = classifyVanishing(path, distanceMm, speedMps)
    const isProjectable =
        kind !== 'unseenShot' && speedMps >= MIN_APPROACH_SPEED_MPS && distanceMm > 0
    const crossingMm = isProjectable
        ? projectToGoalLine(positionMm, velocity, team)
        : { x: getGoalLineMm(team), y: positionMm.y }
    const missMm = Math.min(
        computeMissMm(crossingMm.y),
        computeMissMm(positionMm.y) + distanceMm / 2,
    )
    if (!kind || missMm > POST_MARGIN_MM + distanceMm * PROJECTION_ERROR_RATIO) {
        return null
    }
    const remainingMs = distanceMm / Math.max(speedMps, MIN_FAST_SPEED_MPS)
    const tMs = Math.min(path.endMs, path.timesMs[segment.lastIndex] + remainingMs)
    return { kind, type: 'normal', team, tMs, crossingMm }
}

/** Returns the recent samples at which the ball, travelling toward `team`'s target, turned back. */
function findTurnIndexes(path: BallPath, segment: IndexRange, team: Side): number[] {
    const turnIndexes: number[] = []
    const minMs = path.timesMs[segment.lastIndex] - MAX_REBOUND_AGE_MS
    let extremeIndex = segment.lastIndex
    let extremeMm = Infinity
    let farthestMm = -Infinity
    for (let index = segment.lastIndex; index >= segment.firstIndex; index--) {
        if (path.timesMs[index] < minMs) {
            break
        }
        const distanceMm = computeGoalDistanceMm(path.xMm[index], team)
        if (distanceMm < extremeMm && farthestMm - distanceMm >= MIN_REBOUND_TRAVEL_MM) {
            extremeIndex = index
            extremeMm = distanceMm
        } else if (distanceMm - extremeMm >= MIN_REBOUND_TRAVEL_MM / 2) {
            turnIndexes.push(extremeIndex)
            extremeMm = Infinity
            farthestMm = distanceMm
        }
        farthestMm = Math.max(farthestMm, distanceMm)
    }
    return turnIndexes
}

function findRebounds(path: BallPath, segment: IndexRange, team: Side): GoalTrajectory[] {
    return findTurnIndexes(path, segment, team).flatMap(index => {
        const rebound = estimateRebound(path, segment, index, ATTACK_DIRECTIONS[team])
        const distanceMm = computeGoalDistanceMm(rebound.positionMm.x, team)
        if (
            rebound.incomingSpeedMps < MIN_FAST_SPEED_MPS ||
            distanceMm > GOAL_AREA_DEPTH_MM ||
            computeMissMm(rebound.positionMm.y) > POST_MARGIN_MM
        ) {
            return []
        }
        return {
            kind: distanceMm <= GOAL_LINE_MARGIN_MM ? 'reboundedFromLine' : 'reboundedNearLine',
            type: 'inOut',
            team,
            tMs: rebound.tMs,
            crossingMm: { x: getGoalLineMm(team), y: rebound.positionMm.y },
        }
    })
}

/** Lists the ways in which a goal could explain why the ball is gone after `segment`. */
export function findGoalTrajectories(path: BallPath, segment: IndexRange): GoalTrajectory[] {
    return SIDES.flatMap(team => [
        findVanishing(path, segment, team) ?? [],
        findRebounds(path, segment, team),
    ]).flat()
}
