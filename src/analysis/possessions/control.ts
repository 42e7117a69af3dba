import { TABLE_LENGTH_MM, TABLE_RODS } from '@/types'
import { ATTACK_DIRECTIONS } from '../geometry/goalMouth'
import { getRodX } from '../geometry/zones'
import { computeElapsedMs, getSign, type BallPath } from '../path/ballPath'
import {
    findStallIndex,
    measureFlightVelocity,
    measureLocalVelocity,
    type Scan,
} from '../path/motion'
import type { IndexRange } from '../track'
import type { ZoneVisit } from './zoneVisits'

const MIN_POSSESSION_MS = 150

const BORDER_DISTANCE_MM = 15
const BORDER_WINDOW_MS = 200
/** A ball that is first or last seen below this speed along the table is at rest there. */
const MIN_ROLLING_SPEED_MPS = 0.1
/** A longer step between two samples means that the ball was hidden. */
const MAX_VISIBLE_STEP_MS = 70
/** A ball that turns this far ahead of a rod was turned by the next one. */
const MIN_BLOCK_DISTANCE_MM = 55
const MIN_BLOCKED_SPEED_MPS = 1

/** A sample beside a collision, and the collision's estimated time. */
export interface Contact {
    index: number
    tMs: number
}

/** The part of a zone visit between the end of the incoming flight and the start of the next. */
export interface Control {
    start: Contact
    release: Contact
}

/** Times the collision between `restIndex` and the flight that lies toward `outerIndex`. */
export function estimateContact(path: BallPath, restIndex: number, outerIndex: number): Contact {
    const restMs = path.timesMs[restIndex]
    const velocity = measureFlightVelocity(path, { fromIndex: restIndex, toIndex: outerIndex })
    if (velocity.x === 0) {
        return { index: restIndex, tMs: restMs }
    }
    const flightIndex = restIndex + getSign(outerIndex - restIndex)
    const flightMs = path.timesMs[flightIndex]
    const tMs = flightMs + (path.xMm[restIndex] - path.xMm[flightIndex]) / velocity.x
    const [minMs, maxMs] = restMs < flightMs ? [restMs, flightMs] : [flightMs, restMs]
    return { index: restIndex, tMs: Math.min(maxMs, Math.max(minMs, tMs)) }
}

/** Follows a flight along `scan` to its first resting sample, if the ball rests at all. */
function findRestIndex(path: BallPath, scan: Scan, velocityXMps: number): number | null {
    const index = findStallIndex(path, scan, { x: velocityXMps, y: 0 })
    if (index === null) {
        return null
    }
    const nextIndex = index + getSign(scan.toIndex - scan.fromIndex)
    const isHiddenInFlight =
        computeElapsedMs(path, index, nextIndex) > MAX_VISIBLE_STEP_MS &&
        (path.xMm[nextIndex] - path.xMm[index]) * (nextIndex - index) * getSign(velocityXMps) > 0
    return isHiddenInFlight && nextIndex !== scan.toIndex ? nextIndex : index
}

/**
 * Finds where the flight across one border of a visit ends or begins. `scan` runs from that border
 * to the other, and `outerIndex` is the end of the rally behind the border.
 */
function findEdgeIndex(path: BallPath, scan: Scan, outerIndex: number): number | null {
    const step = getSign(scan.toIndex - scan.fromIndex)
    const isCrossing = scan.fromIndex !== outerIndex
    const fromIndex = isCrossing ? scan.fromIndex - step : scan.fromIndex
    const { x } = measureLocalVelocity(
        path,
        { ...scan, fromIndex },
        BORDER_DISTANCE_MM,
        BORDER_WINDOW_MS,
    )
    if (x === 0 || (!isCrossing && Math.abs(x) < MIN_ROLLING_SPEED_MPS)) {
        return scan.fromIndex
    }
    return findRestIndex(path, scan, x)
}

/** A strike that is blocked at once is seen only as a jump forward before the ball rolls back. */
function findBlockedStrikeIndex(
    path: BallPath,
    { zoneIndex }: ZoneVisit,
    scan: Scan,
): number | null {
    const direction = ATTACK_DIRECTIONS[TABLE_RODS[zoneIndex].side]
    const aheadMm = (path.xMm[scan.fromIndex] - getRodX(zoneIndex) * TABLE_LENGTH_MM) * direction
    const { x } = measureLocalVelocity(path, scan, 2 * BORDER_DISTANCE_MM, MAX_VISIBLE_STEP_MS)
    const isBlocked = aheadMm >= MIN_BLOCK_DISTANCE_MM && x * direction >= MIN_BLOCKED_SPEED_MPS
    return isBlocked ? findRestIndex(path, scan, x) : null
}

/** Returns null unless the ball stops advancing along the table for `MIN_POSSESSION_MS`. */
export function findControl(path: BallPath, visit: ZoneVisit, rally: IndexRange): Control | null {
    const { firstIndex, lastIndex } = visit
    if (firstIndex === lastIndex) {
        return null
    }
    const forwardScan = { fromIndex: firstIndex, toIndex: lastIndex }
    const backwardScan = { fromIndex: lastIndex, toIndex: firstIndex }
    const startIndex = findEdgeIndex(path, forwardScan, rally.firstIndex)
    const exitIndex = findEdgeIndex(path, backwardScan, rally.lastIndex)
    if (startIndex === null || exitIndex === null || exitIndex < startIndex) {
        return null
    }
    const releaseIndex =
        findBlockedStrikeIndex(path, visit, { fromIndex: exitIndex, toIndex: startIndex }) ??
        exitIndex
    const start = estimateContact(path, startIndex, rally.firstIndex)
    const release = estimateContact(path, releaseIndex, rally.lastIndex)
    return release.tMs - start.tMs >= MIN_POSSESSION_MS ? { start, release } : null
}
