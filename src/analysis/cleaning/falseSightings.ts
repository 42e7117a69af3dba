import {
    type BallPath,
    computeDistanceMm,
    computeElapsedMs,
    computeVelocityMps,
    type Sign,
} from '@/analysis/path/ballPath'
import { MIN_ABSENCE_MS } from '@/analysis/path/hiddenBall'
import { MIN_SHOT_SPEED_MPS, MIN_STRIKE_SPEED_MPS } from '@/analysis/speeds'
import type { TimeRange } from '@/types'
import { type Fragment, joinFragments, splitAtJumps } from './fragments'

/** A ball that is played moves farther than this; a spot's position only jitters. */
const MAX_JITTER_MM = 20
/** A figure's foot swings this far along the table. */
const MAX_FIGURE_TRAVEL_MM = 60
/** A tracker follows a figure only briefly, whereas a ball is held for seconds. */
const MAX_FIGURE_MS = 1000
/** Fewer samples cannot show that something stays: they may be part of a flight. */
const MIN_STAY_SAMPLE_COUNT = 3
/** A slower ball does not leave a jump between two samples. */
const MIN_FLIGHT_SPEED_MPS = 0.5
/** The cosine of the angle within which a flight points at a fragment. */
const MIN_ALIGNMENT = 0.7
/** The samples of one flight are no farther apart than this. */
const MAX_FLIGHT_STEP_MS = 120
const MAX_FLIGHT_STEP_MM = 400
/** From a ball behind its rod to the next rod. */
const MAX_DEFLECTED_STEP_MM = 220
/** No ball travels this far and back to the same position within this time. */
const MAX_OUTLIER_MS = 300
const MIN_OUTLIER_DISTANCE_MM = 200
/** The fastest shots reach 17 m/s. */
const MAX_BALL_SPEED_MPS = 22

function hasSample(path: BallPath, index: number): boolean {
    return index >= 0 && index < path.sampleCount
}

/** Whether a ball flies to (`side` -1) or from (`side` 1) the sample at `edgeIndex`. */
function hasAdjacentFlight(path: BallPath, edgeIndex: number, side: Sign): boolean {
    const flightIndex = edgeIndex + side
    const outerIndex = flightIndex + side
    if (
        !hasSample(path, flightIndex) ||
        computeDistanceMm(path, edgeIndex, flightIndex) > MAX_FLIGHT_STEP_MM
    ) {
        return false
    }
    if (
        !hasSample(path, outerIndex) ||
        computeElapsedMs(path, flightIndex, outerIndex) > MAX_FLIGHT_STEP_MS
    ) {
        // A shot may leave a single sample.
        return computeElapsedMs(path, edgeIndex, flightIndex) <= MAX_FLIGHT_STEP_MS
    }
    const jump = computeVelocityMps(path, edgeIndex, flightIndex)
    const flight = computeVelocityMps(path, flightIndex, outerIndex)
    const speedMps = Math.hypot(flight.x, flight.y)
    const alignment =
        (jump.x * flight.x + jump.y * flight.y) / (Math.hypot(jump.x, jump.y) * speedMps)
    return speedMps >= MIN_FLIGHT_SPEED_MPS && alignment >= MIN_ALIGNMENT
}

/** Whether the step after `index` is a strike that a figure turned before the next step. */
function isDeflectedStrike(path: BallPath, index: number): boolean {
    if (!hasSample(path, index) || !hasSample(path, index + 2)) {
        return false
    }
    const { x, y } = computeVelocityMps(path, index + 1, index + 2)
    return (
        computeElapsedMs(path, index, index + 2) <= 2 * MAX_FLIGHT_STEP_MS &&
        computeDistanceMm(path, index, index + 1) <= MAX_DEFLECTED_STEP_MM &&
        Math.hypot(x, y) >= MIN_STRIKE_SPEED_MPS
    )
}

/** Whether the step after `index` is a gap that a pass along the table could have crossed. */
function isUnseenPass(path: BallPath, index: number): boolean {
    if (!hasSample(path, index)) {
        return false
    }
    const { x, y } = computeVelocityMps(path, index, index + 1)
    return (
        Math.abs(x) <= MIN_SHOT_SPEED_MPS &&
        Math.abs(y) <= Math.abs(x) &&
        computeElapsedMs(path, index, index + 1) < MIN_ABSENCE_MS &&
        computeDistanceMm(path, index, index + 1) <= MAX_FLIGHT_STEP_MM
    )
}

function isConnected(path: BallPath, { firstIndex, lastIndex }: Fragment): boolean {
    return (
        hasAdjacentFlight(path, firstIndex, -1) ||
        hasAdjacentFlight(path, lastIndex, 1) ||
        isDeflectedStrike(path, firstIndex - 1) ||
        isDeflectedStrike(path, lastIndex)
    )
}

/** Whether the path leaps far away for a moment, and goes on where it was. */
function isOutlier(path: BallPath, { firstIndex, lastIndex }: Fragment): boolean {
    return (
        computeElapsedMs(path, firstIndex, lastIndex) <= MAX_OUTLIER_MS &&
        hasSample(path, firstIndex - 1) &&
        hasSample(path, lastIndex + 1) &&
        computeDistanceMm(path, firstIndex - 1, firstIndex) >= MIN_OUTLIER_DISTANCE_MM &&
        computeDistanceMm(path, firstIndex - 1, lastIndex + 1) <= MAX_FIGURE_TRAVEL_MM
    )
}

function isUnreachable(path: BallPath, { firstIndex }: Fragment): boolean {
    return (
        hasSample(path, firstIndex - 1) &&
        computeDistanceMm(path, firstIndex - 1, firstIndex) >
            MAX_BALL_SPEED_MPS * computeElapsedMs(path, firstIndex - 1, firstIndex)
    )
}

function isFalseSighting(path: BallPath, fragment: Fragment): boolean {
    const { firstIndex, lastIndex, travelXMm, travelYMm } = fragment
    const isSpot = Math.max(travelXMm, travelYMm) <= MAX_JITTER_MM
    const isFigure =
        travelXMm <= MAX_FIGURE_TRAVEL_MM &&
        computeElapsedMs(path, firstIndex, lastIndex) <= MAX_FIGURE_MS &&
        !isUnseenPass(path, firstIndex - 1)
    const isSuspect =
        lastIndex - firstIndex + 1 >= MIN_STAY_SAMPLE_COUNT
            ? isSpot || isFigure
            : isOutlier(path, fragment) || isUnreachable(path, fragment)
    return isSuspect && !isConnected(path, fragment)
}

function findFalseFragments(path: BallPath): Fragment[] {
    const outliers: Fragment[] = []
    const fragments: Fragment[] = []
    // Outliers go first: each cuts a true fragment in two, whose halves would look false.
    let isAfterOutlier = false
    for (const fragment of splitAtJumps(path)) {
        const previous: Fragment | undefined = isAfterOutlier ? fragments.pop() : undefined
        isAfterOutlier = !previous && isOutlier(path, fragment) && isFalseSighting(path, fragment)
        if (isAfterOutlier) {
            outliers.push(fragment)
        } else {
            fragments.push(previous ? joinFragments(previous, fragment) : fragment)
        }
    }
    return [...outliers, ...fragments.filter(fragment => isFalseSighting(path, fragment))]
}

/** Finds what no ball flies to or from: static spots, figures and outliers. */
export function findFalseSightings(path: BallPath): TimeRange[] {
    return findFalseFragments(path).map(({ firstIndex, lastIndex }) => ({
        startMs: path.timesMs[firstIndex],
        // Includes the frames that a fast video has between two samples.
        endMs: path.timesMs[lastIndex] + 0.75 * path.sampleIntervalMs,
    }))
}
