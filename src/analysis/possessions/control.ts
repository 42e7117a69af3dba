import { ATTACK_DIRECTIONS } from '@/analysis/geometry/goalMouth'
import { getRodX } from '@/analysis/geometry/zones'
import { type BallPath, computeVelocityMps, getSign } from '@/analysis/path/ballPath'
import {
    findStallIndex,
    measureFlightVelocity,
    measureLocalVelocity,
    type Scan,
} from '@/analysis/path/motion'
import { MIN_STRIKE_SPEED_MPS } from '@/analysis/speeds'
import type { IndexRange } from '@/analysis/track'
import { TABLE_LENGTH_MM, TABLE_RODS } from '@/types'
import type { ZoneVisit } from './zoneVisits'

/** A shorter stop is a rebound or a first-time strike. */
const MIN_POSSESSION_MS = 150
/** A ball that averages more along the table between catch and release was only slowed. */
const MAX_DRIFT_MPS = 0.25

/** The speed at a zone border is measured over this distance, or at most this time. */
const BORDER_DISTANCE_MM = 30
const BORDER_WINDOW_MS = 200
/** A ball that is first or last seen below this speed along the table is at rest there. */
const MIN_ROLLING_SPEED_MPS = 0.1
/** A ball that turns this far ahead of a rod was turned by the next one. */
const MIN_BLOCK_DISTANCE_MM = 55
/** A blocked strike reaches the next rod within this time. */
const BLOCK_WINDOW_MS = 70
/** A ball that crosses a zone within this distance of a constant speed was not touched. */
const MAX_ROLLING_DEVIATION_MM = 20
const MIN_CROSSING_MM = 100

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
    return findStallIndex(path, scan, { x, y: 0 })
}

/** A strike that is blocked at once is seen only as a jump forward before the ball rolls back. */
function findBlockedStrikeIndex(
    path: BallPath,
    { zoneIndex }: ZoneVisit,
    scan: Scan,
): number | null {
    const direction = ATTACK_DIRECTIONS[TABLE_RODS[zoneIndex].side]
    const aheadMm = (path.xMm[scan.fromIndex] - getRodX(zoneIndex) * TABLE_LENGTH_MM) * direction
    const { x } = measureLocalVelocity(path, scan, BORDER_DISTANCE_MM, BLOCK_WINDOW_MS)
    const isBlocked = aheadMm >= MIN_BLOCK_DISTANCE_MM && x * direction >= MIN_STRIKE_SPEED_MPS
    return isBlocked ? findStallIndex(path, scan, { x, y: 0 }) : null
}

/** Noise hides the advance of a very slow ball over a short time, but not over a whole zone. */
function isRollingThrough(path: BallPath, { firstIndex, lastIndex }: ZoneVisit): boolean {
    const { timesMs, xMm } = path
    if (Math.abs(xMm[lastIndex] - xMm[firstIndex]) < MIN_CROSSING_MM) {
        return false
    }
    const velocityMps = computeVelocityMps(path, firstIndex, lastIndex).x
    for (let index = firstIndex; index < lastIndex; index++) {
        const expectedMm = xMm[firstIndex] + velocityMps * (timesMs[index] - timesMs[firstIndex])
        if (Math.abs(xMm[index] - expectedMm) > MAX_ROLLING_DEVIATION_MM) {
            return false
        }
    }
    return true
}

/** Returns null unless the ball stops advancing along the table for `MIN_POSSESSION_MS`. */
export function findControl(path: BallPath, visit: ZoneVisit, rally: IndexRange): Control | null {
    const { firstIndex, lastIndex } = visit
    if (firstIndex === lastIndex || isRollingThrough(path, visit)) {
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
    const durationMs = release.tMs - start.tMs
    const driftMps = Math.abs(path.xMm[releaseIndex] - path.xMm[startIndex]) / durationMs
    return durationMs >= MIN_POSSESSION_MS && driftMps <= MAX_DRIFT_MPS ? { start, release } : null
}
