import {
    type BallPath,
    computeDistanceMm,
    computeElapsedMs,
    getPositionMm,
    toTablePosition,
} from '@/analysis/path/ballPath'
import type { Point, Possession, TimeRange } from '@/types'
import type { Touch } from './touches'

/** A ball that stays within this distance for this time is stationary. */
const MAX_STATIONARY_DISTANCE_MM = 8
const MIN_STATIONARY_MS = 150
/** A possession with rods that stand still, or without a ball, for this long holds a time-out. */
const MIN_TIMEOUT_MS = 3000

export interface PossessionContext {
    id: string
    isRestart: boolean
    breaks: readonly TimeRange[]
}

function roundPoint({ x, y }: Point): Point {
    // Adding 0 turns -0 into 0, which a stored number would not preserve.
    return { x: Math.round(x * 1000) / 1000 + 0, y: Math.round(y * 1000) / 1000 + 0 }
}

function toStoredPosition(positionMm: Point): Point {
    const { x, y } = toTablePosition(positionMm)
    return roundPoint({ x: Math.min(1, Math.max(0, x)), y: Math.min(1, Math.max(0, y)) })
}

/** Returns when the ball last came to rest before its release. */
export function findLastStationaryMs(path: BallPath, { start, release }: Touch): number | null {
    for (let lastIndex = release.index; lastIndex > start.index; lastIndex--) {
        let index = lastIndex
        while (
            index > start.index &&
            computeDistanceMm(path, index - 1, lastIndex) <= MAX_STATIONARY_DISTANCE_MM
        ) {
            index--
        }
        if (computeElapsedMs(path, index, lastIndex) >= MIN_STATIONARY_MS) {
            return Math.round(path.timesMs[index])
        }
    }
    return null
}

function hasTimeout({ start, release }: Touch, breaks: readonly TimeRange[]): boolean {
    return breaks.some(
        ({ startMs, endMs }) =>
            Math.min(endMs, release.tMs) - Math.max(startMs, start.tMs) >= MIN_TIMEOUT_MS,
    )
}

export function createPossession(
    path: BallPath,
    touch: Touch,
    { id, isRestart, breaks }: PossessionContext,
): Possession {
    const { start, release, flight, firstControlMs } = touch
    const hasTempo = firstControlMs !== null && !hasTimeout(touch, breaks)
    const expectedSampleCount = 1 + (release.tMs - start.tMs) / path.sampleIntervalMs
    const trackedFraction = Math.min(1, (release.index - start.index + 2) / expectedSampleCount)
    return {
        id,
        team: touch.side,
        rod: touch.rod,
        startMs: Math.round(start.tMs),
        endMs: Math.round(release.tMs),
        releaseType: touch.releaseType,
        isRestart,
        tempoStartMs: hasTempo ? Math.round(firstControlMs) : null,
        lastStationaryAtMs: findLastStationaryMs(path, touch),
        startPosition: toStoredPosition(getPositionMm(path, start.index)),
        releasePosition: toStoredPosition(flight.startMm),
        releaseVelocityMps: roundPoint(flight.velocityMps),
        endPosition: toStoredPosition(flight.endMm),
        trackedFraction: Math.round(trackedFraction * 100) / 100,
    }
}
