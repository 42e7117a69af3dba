import type { Point } from '@/types'
import { computeElapsedMs, computeVelocityMps, getSign, type BallPath, type Sign } from './ballPath'

/** A movement that exceeds the noise of a tracked position. */
const MIN_MOVEMENT_MM = 6
/** Below this speed along the table a ball can be under control. */
const MAX_CONTROL_SPEED_MPS = 0.5
/** Friction slows a ball less than this across one zone, so such a drop is a touch. */
const STALL_SPEED_RATIO = 0.3
const MIN_STALL_SPEED_MPS = 0.03
/** Long enough to average out noise, short enough to leave out friction. */
const VELOCITY_WINDOW_MS = 120
/** A step below this share of the speed so far contains a collision. */
const MIN_FREE_STEP_RATIO = 0.75

/** A scan of the path that begins at `fromIndex` and ends at `toIndex`, which may be earlier. */
export interface Scan {
    fromIndex: number
    toIndex: number
}

/**
 * Returns the first sample of `scan` at which a ball that moves at `velocityMps` stops advancing
 * in that direction, or null if it never does. A backward scan finds where the movement began.
 */
export function findStallIndex(path: BallPath, scan: Scan, velocityMps: Point): number | null {
    const { timesMs, xMm, yMm } = path
    const step = getSign(scan.toIndex - scan.fromIndex)
    const speedMps = Math.hypot(velocityMps.x, velocityMps.y)
    const stallSpeedMps = Math.min(
        MAX_CONTROL_SPEED_MPS,
        Math.max(MIN_STALL_SPEED_MPS, speedMps * STALL_SPEED_RATIO),
    )
    const windowMs = MIN_MOVEMENT_MM / stallSpeedMps
    let windowIndex = scan.fromIndex
    for (let index = scan.fromIndex; index !== scan.toIndex; index += step) {
        while (
            windowIndex !== scan.toIndex &&
            (timesMs[windowIndex] - timesMs[index]) * step < windowMs
        ) {
            windowIndex += step
        }
        const advanceMm =
            ((xMm[windowIndex] - xMm[index]) * velocityMps.x +
                (yMm[windowIndex] - yMm[index]) * velocityMps.y) /
            speedMps
        if (advanceMm / (timesMs[windowIndex] - timesMs[index]) < stallSpeedMps) {
            return index
        }
    }
    return null
}

/** Returns the mean velocity over the first samples of `scan` that span `distanceMm` or `maxMs`. */
export function measureLocalVelocity(
    path: BallPath,
    scan: Scan,
    distanceMm: number,
    maxMs: number,
): Point {
    const { fromIndex, toIndex } = scan
    if (fromIndex === toIndex) {
        return { x: 0, y: 0 }
    }
    const step = getSign(toIndex - fromIndex)
    let index = fromIndex + step
    while (
        index !== toIndex &&
        Math.abs(path.xMm[index] - path.xMm[fromIndex]) < distanceMm &&
        computeElapsedMs(path, fromIndex, index) < maxMs
    ) {
        index += step
    }
    return computeVelocityMps(path, fromIndex, index)
}

export interface FlightVelocity extends Point {
    /** False when no step lay wholly between two collisions: the speed is then a lower bound. */
    isExact: boolean
}

/**
 * Returns the velocity of the free flight that leaves the collision at `scan.fromIndex`, or for a
 * backward scan of the flight that arrives there. The collision falls between two samples, so the
 * step beside it is slower than the flight.
 */
export function measureFlightVelocity(path: BallPath, scan: Scan): FlightVelocity {
    const { fromIndex, toIndex } = scan
    if (fromIndex === toIndex) {
        return { x: 0, y: 0, isExact: false }
    }
    const step: Sign = getSign(toIndex - fromIndex)
    const firstIndex = fromIndex + step
    const partialVelocity = computeVelocityMps(path, fromIndex, firstIndex)
    const direction = getSign(partialVelocity.x)
    let velocity = partialVelocity
    let index = firstIndex
    while (index !== toIndex && computeElapsedMs(path, firstIndex, index) < VELOCITY_WINDOW_MS) {
        const stepMm = (path.xMm[index + step] - path.xMm[index]) * step * direction
        const expectedMm = Math.abs(velocity.x) * computeElapsedMs(path, index, index + step)
        if (stepMm < expectedMm * MIN_FREE_STEP_RATIO - MIN_MOVEMENT_MM) {
            break
        }
        index += step
        velocity = computeVelocityMps(path, firstIndex, index)
    }
    const isFaster = velocity.x * direction > partialVelocity.x * direction
    return {
        ...(isFaster ? velocity : computeVelocityMps(path, fromIndex, index)),
        isExact: Math.abs(index - firstIndex) >= 2,
    }
}
