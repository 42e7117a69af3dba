import type { IndexRange } from '@/analysis/track'
import type { Point } from '@/types'
import { type BallPath, computeElapsedMs, type Sign } from './ballPath'
import { measureLocalVelocity } from './motion'

/** A wall or a figure returns the ball at about half its speed, or less. */
const MAX_RESTITUTION = 0.5
/** A ball that is at the same x on both sides of such a gap was held there. */
const MIN_HOLD_MS = 150
const MAX_HOLD_TRAVEL_MM = 10
const VELOCITY_DISTANCE_MM = 40
const VELOCITY_WINDOW_MS = 60

export interface Rebound {
    tMs: number
    positionMm: Point
    incomingSpeedMps: number
}

/** Intersects the incoming and outgoing flights, assuming a turn between `index` and the next. */
function intersectFlights(
    path: BallPath,
    range: IndexRange,
    index: number,
    direction: Sign,
): Rebound {
    const [incoming, outgoing] = [
        { fromIndex: index, toIndex: range.firstIndex },
        { fromIndex: index + 1, toIndex: range.lastIndex },
    ].map(scan => measureLocalVelocity(path, scan, VELOCITY_DISTANCE_MM, VELOCITY_WINDOW_MS))
    const outgoingSpeedMps = Math.max(0, -outgoing.x * direction)
    const incomingSpeedMps = Math.max(incoming.x * direction, outgoingSpeedMps / MAX_RESTITUTION)
    const gapMs = computeElapsedMs(path, index, index + 1)
    const advanceMm = (path.xMm[index + 1] - path.xMm[index]) * direction
    const speedSumMps = incomingSpeedMps + outgoingSpeedMps
    const returnMs = speedSumMps > 0 ? (incomingSpeedMps * gapMs - advanceMm) / speedSumMps : 0
    const isHeld = gapMs >= MIN_HOLD_MS && Math.abs(advanceMm) <= MAX_HOLD_TRAVEL_MM
    const clampedReturnMs = isHeld ? 0 : Math.min(gapMs, Math.max(0, returnMs))
    return {
        tMs: path.timesMs[index + 1] - clampedReturnMs,
        positionMm: {
            x: path.xMm[index + 1] + outgoingSpeedMps * clampedReturnMs * direction,
            y: path.yMm[index + 1] - outgoing.y * clampedReturnMs,
        },
        incomingSpeedMps,
    }
}

/**
 * Estimates where a ball that travels in `direction` turned. `extremeIndex` is its farthest sample,
 * strictly inside `range`; the turn lies before or after it, up to a frame's travel farther.
 */
export function estimateRebound(
    path: BallPath,
    range: IndexRange,
    extremeIndex: number,
    direction: Sign,
): Rebound {
    const before = intersectFlights(path, range, extremeIndex - 1, direction)
    const after = intersectFlights(path, range, extremeIndex, direction)
    return {
        ...((after.positionMm.x - before.positionMm.x) * direction > 0 ? after : before),
        incomingSpeedMps: Math.max(before.incomingSpeedMps, after.incomingSpeedMps),
    }
}
