import { bisectLeft } from 'd3-array'
import type { Track } from '@/analysis/track'
import { type Point, TABLE_LENGTH_MM, TABLE_WIDTH_MM } from '@/types'

/** Above about 80 fps, position noise would exceed the movement between two samples. */
const MIN_SAMPLE_INTERVAL_MS = 12
/** A scored ball can stay visible inside the goal. After this time it counts as absent. */
const MAX_TIME_IN_GOAL_MS = 200

/**
 * The samples in which the ball was seen, in time order. Positions are in millimeters of the
 * nominal table, so a velocity in millimeters per millisecond is one in meters per second.
 */
export interface BallPath {
    sampleCount: number
    timesMs: Float32Array
    xMm: Float32Array
    yMm: Float32Array
    /** The mean time between two samples while the ball is seen in every frame. */
    sampleIntervalMs: number
    /** The time of the track's last frame. */
    endMs: number
}

export interface Sample {
    tMs: number
    xMm: number
    yMm: number
}

/** 1 is toward larger values (of x, or of time), -1 toward smaller ones. */
export type Sign = 1 | -1

export function getSign(value: number): Sign {
    return value < 0 ? -1 : 1
}

export function createBallPath(track: Track): BallPath {
    const timesMs = new Float32Array(track.frameCount)
    const xMm = new Float32Array(track.frameCount)
    const yMm = new Float32Array(track.frameCount)
    let sampleCount = 0
    let nextSampleMs = -Infinity
    let lastOnFieldMs = -Infinity
    for (let index = 0; index < track.frameCount; index++) {
        if (!track.isBallSeen(index)) {
            continue
        }
        const tMs = track.getTimeMs(index)
        const x = track.getX(index)
        if (x > 0 && x < 1) {
            lastOnFieldMs = tMs
        }
        if (tMs >= nextSampleMs && tMs - lastOnFieldMs <= MAX_TIME_IN_GOAL_MS) {
            timesMs[sampleCount] = tMs
            xMm[sampleCount] = x * TABLE_LENGTH_MM
            yMm[sampleCount] = track.getY(index) * TABLE_WIDTH_MM
            sampleCount++
            nextSampleMs = tMs + MIN_SAMPLE_INTERVAL_MS
        }
    }
    return {
        sampleCount,
        timesMs,
        xMm,
        yMm,
        sampleIntervalMs: computeSampleIntervalMs(track),
        endMs: track.getTimeMs(track.frameCount - 1),
    }
}

function computeSampleIntervalMs(track: Track): number {
    const lastIndex = track.frameCount - 1
    const frameIntervalMs = (track.getTimeMs(lastIndex) - track.getTimeMs(0)) / lastIndex
    return frameIntervalMs > 0
        ? frameIntervalMs * Math.ceil(MIN_SAMPLE_INTERVAL_MS / frameIntervalMs)
        : MIN_SAMPLE_INTERVAL_MS
}

/** Returns the index of the first sample at or after `tMs`, or `sampleCount` if there is none. */
export function findSampleIndex(path: BallPath, tMs: number): number {
    return bisectLeft(path.timesMs, tMs, 0, path.sampleCount)
}

/** Returns a copy of `path` that also holds `samples`, which are in time order. */
export function insertSamples(path: BallPath, samples: readonly Sample[]): BallPath {
    const sampleCount = path.sampleCount + samples.length
    const indexes = samples.map(({ tMs }) => findSampleIndex(path, tMs))
    const mergeValues = (values: Float32Array, field: keyof Sample): Float32Array => {
        const merged = new Float32Array(sampleCount)
        let startIndex = 0
        indexes.forEach((index, insertedCount) => {
            merged.set(values.subarray(startIndex, index), startIndex + insertedCount)
            merged[index + insertedCount] = samples[insertedCount][field]
            startIndex = index
        })
        merged.set(values.subarray(startIndex, path.sampleCount), startIndex + samples.length)
        return merged
    }
    return {
        ...path,
        sampleCount,
        timesMs: mergeValues(path.timesMs, 'tMs'),
        xMm: mergeValues(path.xMm, 'xMm'),
        yMm: mergeValues(path.yMm, 'yMm'),
    }
}

export function getPositionMm(path: BallPath, index: number): Point {
    return { x: path.xMm[index], y: path.yMm[index] }
}

export function toTablePosition(positionMm: Point): Point {
    return { x: positionMm.x / TABLE_LENGTH_MM, y: positionMm.y / TABLE_WIDTH_MM }
}

export function computeDistanceMm({ xMm, yMm }: BallPath, index: number, other: number): number {
    return Math.hypot(xMm[other] - xMm[index], yMm[other] - yMm[index])
}

export function computeElapsedMs({ timesMs }: BallPath, index: number, other: number): number {
    return Math.abs(timesMs[other] - timesMs[index])
}

/** Returns the mean velocity between two different samples, which may come in either order. */
export function computeVelocityMps(path: BallPath, index: number, other: number): Point {
    const elapsedMs = path.timesMs[other] - path.timesMs[index]
    return {
        x: (path.xMm[other] - path.xMm[index]) / elapsedMs,
        y: (path.yMm[other] - path.yMm[index]) / elapsedMs,
    }
}
