import {
    ATTACK_DIRECTIONS,
    computeGoalDistanceMm,
    computeMissMm,
    getGoalLineMm,
    isInsideGoal,
    projectToGoalLine,
} from '@/analysis/geometry/goalMouth'
import { getRodAt } from '@/analysis/geometry/zones'
import {
    type BallPath,
    computeDistanceMm,
    findSampleIndex,
    getPositionMm,
} from '@/analysis/path/ballPath'
import { measureLocalVelocity } from '@/analysis/path/motion'
import { MIN_STRIKE_SPEED_MPS } from '@/analysis/speeds'
import type { Stoppage } from '@/analysis/stoppages'
import type { IndexRange } from '@/analysis/track'
import { type Point, type Side, TABLE_LENGTH_MM, TABLE_WIDTH_MM } from '@/types'
import {
    GOAL_AREA_DEPTH_MM,
    GOAL_LINE_MARGIN_MM,
    type GoalTrajectory,
    POST_MARGIN_MM,
    type TrajectoryKind,
} from './trajectory'

/** The center of a ball that touches the end wall is farther from the line than this. */
const ON_LINE_DISTANCE_MM = 10
/** A projected crossing is off by up to this share of the distance still to fly. */
const PROJECTION_ERROR_RATIO = 0.3
/** Below this, the speed over `VELOCITY_WINDOW_MS` is position noise. */
const MIN_APPROACH_SPEED_MPS = 0.1
/** One step of this length shows a direction despite position noise. */
const MIN_LONG_STEP_MM = 18
const VELOCITY_DISTANCE_MM = 25
const VELOCITY_WINDOW_MS = 100
/** A ball that was this much nearer to the goal just before it vanished has been blocked. */
const MIN_BLOCK_RETREAT_MM = 25
const BLOCK_WINDOW_MS = 400
/** Players let go of the rods about this long after a goal. */
const REACTION_MS = 800
/** Some keep moving them, so that estimate may postpone a goal by no more than this. */
const MAX_POSTPONEMENT_MS = 1800

interface Approach {
    positionMm: Point
    velocityMps: Point
    distanceMm: number
    /** Toward the goal; negative away from it. */
    speedMps: number
}

/** A ball that rolls about inside the goal is judged at the sample where it reached the line. */
function findEntryIndex(path: BallPath, range: IndexRange, team: Side): number {
    let entryIndex = range.lastIndex
    for (let index = range.lastIndex; index >= range.firstIndex; index--) {
        const distanceMm = computeGoalDistanceMm(path.xMm[index], team)
        if (distanceMm > GOAL_LINE_MARGIN_MM) {
            break
        }
        if (distanceMm <= ON_LINE_DISTANCE_MM && computeMissMm(path.yMm[index]) <= POST_MARGIN_MM) {
            entryIndex = index
        }
    }
    return entryIndex
}

function measureApproach(path: BallPath, range: IndexRange, team: Side): Approach {
    const scan = { fromIndex: range.lastIndex, toIndex: range.firstIndex }
    // The last step alone shows a fast ball's direction, which a block may just have changed.
    const isLastStepLong =
        range.lastIndex > range.firstIndex &&
        computeDistanceMm(path, range.lastIndex - 1, range.lastIndex) >= MIN_LONG_STEP_MM
    const distanceMm = isLastStepLong ? 0 : VELOCITY_DISTANCE_MM
    const velocityMps = measureLocalVelocity(path, scan, distanceMm, VELOCITY_WINDOW_MS)
    const positionMm = getPositionMm(path, range.lastIndex)
    return {
        positionMm,
        velocityMps,
        distanceMm: Math.max(0, computeGoalDistanceMm(positionMm.x, team)),
        speedMps: velocityMps.x * ATTACK_DIRECTIONS[team],
    }
}

function estimateCrossing(approach: Approach, team: Side): Point {
    const { positionMm, velocityMps, distanceMm, speedMps } = approach
    const isProjectable =
        speedMps >=
        (distanceMm > GOAL_AREA_DEPTH_MM ? MIN_STRIKE_SPEED_MPS : MIN_APPROACH_SPEED_MPS)
    return isProjectable && distanceMm > 0
        ? projectToGoalLine(positionMm, velocityMps, team)
        : { x: getGoalLineMm(team), y: positionMm.y }
}

/** Returns null unless the ball was last seen at the goal mouth or flying toward it. */
function classifyApproach(path: BallPath, approach: Approach, team: Side): TrajectoryKind | null {
    const { positionMm, distanceMm, speedMps } = approach
    // Near the goal a deflection can still turn the ball in.
    const missMm = Math.min(
        computeMissMm(estimateCrossing(approach, team).y),
        computeMissMm(positionMm.y) + distanceMm / 2,
    )
    if (missMm > POST_MARGIN_MM + distanceMm * PROJECTION_ERROR_RATIO) {
        return null
    }
    const isApproaching = speedMps >= MIN_APPROACH_SPEED_MPS
    const nextDistanceMm = distanceMm - Math.max(0, speedMps) * path.sampleIntervalMs
    if (nextDistanceMm <= (isApproaching ? GOAL_LINE_MARGIN_MM : ON_LINE_DISTANCE_MM)) {
        return 'crossedLine'
    }
    if (nextDistanceMm <= GOAL_AREA_DEPTH_MM) {
        const isBehindGoalie = distanceMm <= GOAL_LINE_MARGIN_MM
        return isApproaching || isBehindGoalie ? 'vanishedAtGoal' : 'restedAtGoal'
    }
    return speedMps >= MIN_STRIKE_SPEED_MPS ? 'vanishedInFlight' : null
}

function isBlocked(path: BallPath, range: IndexRange, team: Side): boolean {
    const { firstIndex, lastIndex } = range
    const startIndex = findSampleIndex(path, path.timesMs[lastIndex] - BLOCK_WINDOW_MS)
    return path.xMm
        .subarray(Math.max(firstIndex, startIndex), lastIndex)
        .some(
            xMm =>
                (xMm - path.xMm[lastIndex]) * ATTACK_DIRECTIONS[team] >= MIN_BLOCK_RETREAT_MM &&
                getRodAt(xMm / TABLE_LENGTH_MM).side !== team,
        )
}

/** Returns null unless `team` held the ball, so that it could have shot while the ball was hidden. */
function classifyUnseenShot(path: BallPath, range: IndexRange, team: Side): TrajectoryKind | null {
    const { x, y } = getPositionMm(path, range.lastIndex)
    const { side, rod } = getRodAt(x / TABLE_LENGTH_MM)
    if (side !== team || y < 0 || y > TABLE_WIDTH_MM || isBlocked(path, range, team)) {
        return null
    }
    const isFacingGoal = computeMissMm(y) <= GOAL_AREA_DEPTH_MM
    return rod === 'attack' && isFacingGoal ? 'vanishedOnAttackRod' : 'vanishedElsewhere'
}

function estimateUnseenGoalMs({ startMs, rodsStillMs }: Stoppage): number {
    const postponementMs = rodsStillMs === null ? 0 : rodsStillMs - REACTION_MS - startMs
    return startMs + Math.min(MAX_POSTPONEMENT_MS, Math.max(0, postponementMs))
}

/** Returns how the ball's disappearance could be a goal for `team`. `range` ends at `stoppage`. */
export function findVanishing(
    path: BallPath,
    range: IndexRange,
    stoppage: Stoppage,
    team: Side,
): GoalTrajectory | null {
    const entryIndex = findEntryIndex(path, range, team)
    const approach = measureApproach(path, { ...range, lastIndex: entryIndex }, team)
    const goal = { type: 'normal', team, crossingMm: estimateCrossing(approach, team) } as const
    const flightMs = approach.distanceMm / Math.max(approach.speedMps, MIN_STRIKE_SPEED_MPS)
    const isSeenInGoal =
        approach.distanceMm <= ON_LINE_DISTANCE_MM &&
        isInsideGoal(getPositionMm(path, range.lastIndex))
    const seenKind = isSeenInGoal ? 'seenInGoal' : classifyApproach(path, approach, team)
    if (seenKind) {
        const tMs = Math.min(stoppage.endMs, path.timesMs[entryIndex] + flightMs)
        return { ...goal, kind: seenKind, tMs }
    }
    const kind = classifyUnseenShot(path, range, team)
    return kind && { ...goal, kind, tMs: estimateUnseenGoalMs(stoppage) }
}
