import { getRodX, getZoneIndex } from '@/analysis/geometry/zones'
import { MIN_SHOT_SPEED_MPS, MIN_STRIKE_SPEED_MPS } from '@/analysis/speeds'
import type { Track } from '@/analysis/track'
import { type Point, TABLE_LENGTH_MM } from '@/types'
import {
    type BallPath,
    computeElapsedMs,
    getSign,
    insertSamples,
    type Sample,
    type Sign,
} from './ballPath'
import { measureLocalVelocity } from './motion'

/** Nobody fetches and serves a ball faster than this, so a shorter gap is always a hidden ball. */
export const MIN_ABSENCE_MS = 1000
/** A ball that the tracker reports as gone for longer may have been scored and served again. */
export const MAX_UNESTIMATED_HOLD_MS = 4000

/** A shorter gap is at most one missed frame at 30 fps, which a straight line fills well enough. */
const MIN_GAP_MS = 75
/** Below this speed along the table a ball stays where it was seen. */
const MAX_RESTING_SPEED_MPS = 0.08
/** Below this one, a ball that has reached a rod stays with it. */
const MAX_DRIBBLING_SPEED_MPS = 0.5
/** A ball that keeps this share of its speed across a gap rolled through it. */
const MIN_ROLLING_RATIO = 0.5
/** The speed assumed for a strike that fewer than two frames show: between a pass and a shot. */
const UNSEEN_STRIKE_SPEED_MPS = 4.5
/** A hidden ball that reappears this far along the table has left its rod. */
const MIN_STRIKE_JUMP_MM = 80
/** A ball is caught within this distance of a rod's axis. */
const CATCH_REACH_MM = 40
/** A ball seen farther from a rod may have been anywhere in between. */
const MAX_CATCH_DISTANCE_MM = 220
/** From the attack rod's zone to the end wall, which a shot can cover unseen. */
const MAX_UNSEEN_FLIGHT_MM = 470
/** A shorter stop between two flights, with no frame to show it, is taken for a rebound. */
const MIN_UNSEEN_HOLD_MS = 300
const VELOCITY_DISTANCE_MM = 25
const VELOCITY_WINDOW_MS = 80

/** The last sample before a gap (`side` -1), or the first after it (`side` 1). */
interface GapEdge extends Sample {
    side: Sign
    /** As the ball moves when time runs into the gap, which after the gap is backward. */
    velocityMps: Point
}

/** Whether the tracker kept an estimate in the gap after `index`, rather than reporting no ball. */
export function isGapEstimated(track: Track, path: BallPath, index: number): boolean {
    return track.hasBall(track.findFrameIndex((path.timesMs[index] + path.timesMs[index + 1]) / 2))
}

function measureEdge(path: BallPath, index: number, side: Sign): GapEdge {
    const edge = { side, tMs: path.timesMs[index], xMm: path.xMm[index], yMm: path.yMm[index] }
    const outerIndex = side > 0 ? path.sampleCount - 1 : 0
    const jumpMm = edge.xMm - path.xMm[index - side]
    const isLastSighting =
        side > 0 &&
        (index === outerIndex || computeElapsedMs(path, index, index + 1) >= MIN_ABSENCE_MS)
    if (isLastSighting && Math.abs(jumpMm) >= MIN_STRIKE_JUMP_MM) {
        return { ...edge, velocityMps: { x: -getSign(jumpMm) * UNSEEN_STRIKE_SPEED_MPS, y: 0 } }
    }
    const scan = { fromIndex: index, toIndex: outerIndex }
    const { x, y } = measureLocalVelocity(path, scan, VELOCITY_DISTANCE_MM, VELOCITY_WINDOW_MS)
    return { ...edge, velocityMps: { x: -side * x, y: -side * y } }
}

/** Returns how far the ball is past the rod of its zone, in the direction in which it moves. */
function computeRodOffsetMm({ xMm, velocityMps }: GapEdge): number {
    const rodXMm = getRodX(getZoneIndex(xMm / TABLE_LENGTH_MM)) * TABLE_LENGTH_MM
    return (xMm - rodXMm) * getSign(velocityMps.x)
}

function isResting(edge: GapEdge): boolean {
    const hasReachedRod = computeRodOffsetMm(edge) >= -CATCH_REACH_MM
    const maxSpeedMps = hasReachedRod ? MAX_DRIBBLING_SPEED_MPS : MAX_RESTING_SPEED_MPS
    return Math.abs(edge.velocityMps.x) < maxSpeedMps
}

/** Returns the x of the first rod that can catch the ball after `edge`. */
function findCatchXMm(edge: GapEdge): number {
    const zoneStep = computeRodOffsetMm(edge) > CATCH_REACH_MM ? getSign(edge.velocityMps.x) : 0
    return getRodX(getZoneIndex(edge.xMm / TABLE_LENGTH_MM) + zoneStep) * TABLE_LENGTH_MM
}

/** Follows the ball from `edge` into the gap until it is at `xMm`, after a rebound if need be. */
function extrapolateEdge(edge: GapEdge, xMm: number): Sample {
    const distanceMm = xMm - edge.xMm
    const isDirect = distanceMm * edge.velocityMps.x > 0 && !isResting(edge)
    const travelMs = Math.abs(
        distanceMm / (isDirect ? edge.velocityMps.x : UNSEEN_STRIKE_SPEED_MPS),
    )
    return {
        tMs: edge.tMs - edge.side * travelMs,
        xMm,
        yMm: edge.yMm + (isDirect ? edge.velocityMps.y * travelMs : 0),
    }
}

/** Whether the ball flies to where it next rests, or is struck near where it was last seen. */
function isHeldInGap(before: GapEdge, after: GapEdge): boolean {
    const travelMm = after.xMm - before.xMm
    if (Math.abs(after.velocityMps.x) >= MIN_STRIKE_SPEED_MPS) {
        return Math.abs(travelMm) <= MAX_UNSEEN_FLIGHT_MM
    }
    const isAhead =
        travelMm * before.velocityMps.x > 0 && Math.abs(travelMm) <= MAX_CATCH_DISTANCE_MM
    const isBrief = after.tMs - before.tMs < MAX_UNESTIMATED_HOLD_MS
    return isAhead && isBrief && !isResting(before) && isResting(after)
}

/** Whether the ball was struck toward another rod, and is next seen back where it came from. */
function isReturned(before: GapEdge, after: GapEdge): boolean {
    return (
        Math.abs(before.velocityMps.x) >= MIN_STRIKE_SPEED_MPS &&
        (after.xMm - before.xMm) * before.velocityMps.x < 0
    )
}

/** Returns the samples at which a ball hidden between two edges came to rest and left again. */
function estimateRestSamples(before: GapEdge, after: GapEdge): Sample[] {
    const meanVelocityMps = (after.xMm - before.xMm) / (after.tMs - before.tMs)
    const isRolling = [before.velocityMps.x, -after.velocityMps.x].every(
        velocityMps => meanVelocityMps / velocityMps >= MIN_ROLLING_RATIO,
    )
    if (isRolling || (isResting(before) && isResting(after))) {
        return []
    }
    const restingEdge = isReturned(before, after) ? undefined : [before, after].find(isResting)
    // The first rod catches a pass, but a shot may get past several.
    const isShot = Math.abs(before.velocityMps.x) >= MIN_SHOT_SPEED_MPS
    const xMm = restingEdge?.xMm ?? findCatchXMm(isShot ? after : before)
    const arrival = extrapolateEdge(before, xMm)
    const release = extrapolateEdge(after, xMm)
    const isPlausible = restingEdge
        ? release.tMs > arrival.tMs + 1
        : release.tMs - arrival.tMs >= MIN_UNSEEN_HOLD_MS &&
          Math.abs(after.xMm - xMm) <= MAX_CATCH_DISTANCE_MM &&
          xMm > 0 &&
          xMm < TABLE_LENGTH_MM
    return isPlausible
        ? [arrival, release].filter(({ tMs }) => tMs > before.tMs + 1 && tMs < after.tMs - 1)
        : []
}

/**
 * Returns `path` with estimated samples where a hidden ball was caught or released. A straight line
 * across such a gap would read as a slow roll.
 */
export function completeHiddenBall(track: Track, path: BallPath): BallPath {
    const { sampleCount, timesMs } = path
    const samples: Sample[] = []
    for (let index = 0; index < sampleCount - 1; index++) {
        const gapMs = timesMs[index + 1] - timesMs[index]
        if (gapMs < MIN_GAP_MS) {
            continue
        }
        const before = measureEdge(path, index, -1)
        const after = measureEdge(path, index + 1, 1)
        if (
            gapMs < MIN_ABSENCE_MS ||
            isGapEstimated(track, path, index) ||
            isHeldInGap(before, after)
        ) {
            samples.push(...estimateRestSamples(before, after))
        }
    }
    return insertSamples(path, samples)
}
