import type { Point } from '@/types'
import { type BallPath, computeElapsedMs, computeVelocityMps, getSign } from './ballPath'

/** A movement that exceeds the noise of a tracked position. */
const MIN_MOVEMENT_MM = 6
/** Below this speed along the table a ball can be under control. */
const MAX_CONTROL_SPEED_MPS = 0.5
/** Friction slows a ball less than this across one zone, so such a drop is a touch. */
const STALL_SPEED_RATIO = 0.3
const MIN_STALL_SPEED_MPS = 0.03
/** A figure that covers part of the ball shifts its position, so a stall must also last. */
const MIN_STALL_MS = 100
/** A flight's speed is measured over this distance, or for a slow ball over this time. */
const FLIGHT_DISTANCE_MM = 50
const FLIGHT_WINDOW_MS = 120
/** A figure may move the ball this far before it strikes it. */
const MAX_WIND_UP_MM = 30
/** A flight that keeps this share of its speed over three steps has one step without a collision. */
const MIN_FREE_FLIGHT_RATIO = 0.6

/** A scan of the path that begins at `fromIndex` and ends at `toIndex`, which may be earlier. */
export interface Scan {
    fromIndex: number
    toIndex: number
}

/** Returns how far the ball advances along the unit vector `direction` between two samples. */
function computeAdvanceMm(path: BallPath, index: number, other: number, direction: Point): number {
    return (
        (path.xMm[other] - path.xMm[index]) * direction.x +
        (path.yMm[other] - path.yMm[index]) * direction.y
    )
}

/** Returns the first sample toward `limitIndex` that is `windowMs` from `fromIndex`. */
function findWindowEnd(
    path: BallPath,
    fromIndex: number,
    limitIndex: number,
    windowMs: number,
): number {
    const step = getSign(limitIndex - fromIndex)
    let index = fromIndex + step
    while (index !== limitIndex && computeElapsedMs(path, fromIndex, index) < windowMs) {
        index += step
    }
    return index
}

function findFarthestIndex(path: BallPath, { fromIndex, toIndex }: Scan, direction: Point): number {
    const step = getSign(toIndex - fromIndex)
    let farthestIndex = fromIndex
    for (let index = fromIndex; index !== toIndex; index += step) {
        if (computeAdvanceMm(path, farthestIndex, index, direction) > 0) {
            farthestIndex = index
        }
    }
    return farthestIndex
}

/**
 * Returns the first sample of `scan` at which a ball that moves at `velocityMps` stops advancing
 * in that direction, or null if it never does. A backward scan finds where the movement began.
 */
export function findStallIndex(path: BallPath, scan: Scan, velocityMps: Point): number | null {
    const step = getSign(scan.toIndex - scan.fromIndex)
    const speedMps = Math.hypot(velocityMps.x, velocityMps.y)
    const direction = { x: (velocityMps.x * step) / speedMps, y: (velocityMps.y * step) / speedMps }
    const stallSpeedMps = Math.min(
        MAX_CONTROL_SPEED_MPS,
        Math.max(MIN_STALL_SPEED_MPS, speedMps * STALL_SPEED_RATIO),
    )
    const windowMs = MIN_MOVEMENT_MM / stallSpeedMps
    const longWindowMs = Math.max(MIN_STALL_MS, windowMs)
    const isStalled = (index: number, other: number): boolean =>
        computeAdvanceMm(path, index, other, direction) <
        stallSpeedMps * computeElapsedMs(path, index, other)
    for (let index = scan.fromIndex; index !== scan.toIndex; index += step) {
        const windowIndex = findWindowEnd(path, index, scan.toIndex, windowMs)
        if (
            isStalled(index, windowIndex) &&
            isStalled(index, findWindowEnd(path, index, scan.toIndex, longWindowMs))
        ) {
            // The window may hold a rebound, up to which the ball still advanced.
            const farthestIndex = findFarthestIndex(
                path,
                { fromIndex: index, toIndex: windowIndex },
                direction,
            )
            const isRebound =
                computeAdvanceMm(path, windowIndex, farthestIndex, direction) > MIN_MOVEMENT_MM
            return isRebound ? farthestIndex : index
        }
    }
    return null
}

/**
 * Returns the mean velocity over the first samples of `scan` that span `distanceMm` along the table
 * or `maxMs`, and over one step at least.
 */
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
    const step = getSign(toIndex - fromIndex)
    const measureFrom = (index: number): Point =>
        measureLocalVelocity(
            path,
            { fromIndex: index, toIndex },
            FLIGHT_DISTANCE_MM,
            FLIGHT_WINDOW_MS,
        )
    let velocity = measureFrom(fromIndex)
    const direction = getSign(velocity.x)
    for (let index = fromIndex + step; index !== toIndex; index += step) {
        const laterVelocity = measureFrom(index)
        if (laterVelocity.x * direction > velocity.x * direction) {
            velocity = laterVelocity
        }
        if (
            Math.abs(path.xMm[index] - path.xMm[fromIndex]) > MAX_WIND_UP_MM ||
            computeElapsedMs(path, fromIndex, index) > FLIGHT_WINDOW_MS / 2
        ) {
            break
        }
    }
    const isExact =
        Math.abs(toIndex - fromIndex) >= 3 &&
        computeVelocityMps(path, fromIndex, fromIndex + 3 * step).x / velocity.x >=
            MIN_FREE_FLIGHT_RATIO
    return { ...velocity, isExact }
}
