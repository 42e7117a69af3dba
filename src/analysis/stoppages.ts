import { BALL_DIAMETER_MM, type Point, TABLE_LENGTH_MM, type TimeRange } from '@/types'
import { findStillIntervals } from './breaks'
import { computeMissMm, isInsideGoal } from './geometry/goalMouth'
import { getZoneIndex } from './geometry/zones'
import { type BallPath, computeDistanceMm, getPositionMm } from './path/ballPath'
import { isGapEstimated, MIN_ABSENCE_MS } from './path/hiddenBall'
import { measureLocalVelocity } from './path/motion'
import { MIN_STRIKE_SPEED_MPS } from './speeds'
import type { Track } from './track'

/** A ball that comes back within this distance may have been hidden all the time. */
const MAX_HIDDEN_TRAVEL_MM = 200
/** From the center line to a ball's diameter before an end line. */
const MIN_END_LINE_OFFSET_MM = TABLE_LENGTH_MM / 2 - BALL_DIAMETER_MM
/** Players notice an in-and-out and take the ball within this time. */
export const MAX_PICK_UP_DELAY_MS = 7000
/** The tracker may follow a carried ball, so after one seen in a goal a short gap is enough. */
const MIN_PICK_UP_MS = 400
/** A ball that bounces out of a goal is at least this fast. */
const MIN_REBOUND_SPEED_MPS = 0.4
const VELOCITY_WINDOW_MS = 100
/** During play the rods do not all stand still for this long. */
const MIN_STILL_MS = 700

/** Where and how the ball comes back after a stoppage. */
export interface Reappearance {
    positionMm: Point
    /** It is near its last position, or in flight, or the tracker kept an estimate of it. */
    isContinuous: boolean
    isEstimated: boolean
    isInSameZone: boolean
}

/** An absence of the ball, or the end of the video. */
export interface Stoppage extends TimeRange {
    /** The last sample before it. */
    lastIndex: number
    /** Null at the end of the video. */
    reappearance: Reappearance | null
    /** When the players first let go of the rods during it. */
    rodsStillMs: number | null
}

function describeReappearance(track: Track, path: BallPath, lastIndex: number): Reappearance {
    const nextIndex = lastIndex + 1
    const scan = { fromIndex: nextIndex, toIndex: path.sampleCount - 1 }
    const velocity = measureLocalVelocity(path, scan, Infinity, VELOCITY_WINDOW_MS)
    const isEstimated = isGapEstimated(track, path, lastIndex)
    const [lastZoneIndex, nextZoneIndex] = [lastIndex, nextIndex].map(index =>
        getZoneIndex(path.xMm[index] / TABLE_LENGTH_MM),
    )
    return {
        positionMm: getPositionMm(path, nextIndex),
        isContinuous:
            isEstimated ||
            computeDistanceMm(path, lastIndex, nextIndex) <= MAX_HIDDEN_TRAVEL_MM ||
            Math.abs(velocity.x) >= MIN_STRIKE_SPEED_MPS,
        isEstimated,
        isInSameZone: lastZoneIndex === nextZoneIndex,
    }
}

function createStoppage(track: Track, path: BallPath, lastIndex: number): Stoppage {
    const isVideoEnd = lastIndex === path.sampleCount - 1
    const range = {
        startMs: path.timesMs[lastIndex],
        endMs: isVideoEnd ? path.endMs : path.timesMs[lastIndex + 1],
    }
    return {
        ...range,
        lastIndex,
        reappearance: isVideoEnd ? null : describeReappearance(track, path, lastIndex),
        rodsStillMs: findStillIntervals(track.slice(range), MIN_STILL_MS)[0]?.startMs ?? null,
    }
}

/** Whether the track jumps from a ball at a goal line to something that did not fly out of it. */
function isLostInGoal(path: BallPath, index: number): boolean {
    const scan = { fromIndex: index + 1, toIndex: path.sampleCount - 1 }
    const { x } = measureLocalVelocity(path, scan, 0, 0)
    return (
        computeMissMm(path.yMm[index]) < 0 &&
        computeDistanceMm(path, index, index + 1) > MAX_HIDDEN_TRAVEL_MM &&
        Math.abs(x) < MIN_REBOUND_SPEED_MPS
    )
}

export function findStoppages(track: Track, path: BallPath): Stoppage[] {
    const { sampleCount, timesMs, xMm } = path
    const stoppages: Stoppage[] = []
    let lastInGoalMs = -Infinity
    for (let index = 0; index < sampleCount; index++) {
        const gapMs = index < sampleCount - 1 ? timesMs[index + 1] - timesMs[index] : Infinity
        const isAtEndLine = Math.abs(xMm[index] - TABLE_LENGTH_MM / 2) >= MIN_END_LINE_OFFSET_MM
        if (isAtEndLine && isInsideGoal(getPositionMm(path, index))) {
            lastInGoalMs = timesMs[index]
        }
        if (
            gapMs >= MIN_ABSENCE_MS ||
            (gapMs >= MIN_PICK_UP_MS && timesMs[index] - lastInGoalMs <= MAX_PICK_UP_DELAY_MS) ||
            (isAtEndLine && isLostInGoal(path, index))
        ) {
            stoppages.push(createStoppage(track, path, index))
        }
    }
    return stoppages
}

/** Whether a new rally follows even without a goal. A time-out on one rod is no dead ball. */
export function isDeadBall(
    path: BallPath,
    { lastIndex, reappearance, rodsStillMs }: Stoppage,
): boolean {
    if (!reappearance) {
        return true
    }
    const scan = { fromIndex: lastIndex, toIndex: 0 }
    const { x, y } = measureLocalVelocity(path, scan, Infinity, VELOCITY_WINDOW_MS)
    const hasLeftTable = Math.hypot(x, y) >= MIN_STRIKE_SPEED_MPS && rodsStillMs !== null
    const { isContinuous, isEstimated, isInSameZone } = reappearance
    return !isEstimated && (hasLeftTable || !(isContinuous || isInSameZone))
}
