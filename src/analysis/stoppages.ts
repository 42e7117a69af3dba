import { TABLE_LENGTH_MM, type Point, type TimeRange } from '@/types'
import { findStillIntervals } from './breaks'
import { getZoneIndex } from './geometry/zones'
import { computeDistanceMm, getPositionMm, type BallPath } from './path/ballPath'
import { measureLocalVelocity } from './path/motion'
import type { IndexRange, Track } from './track'

/** Nobody fetches and serves a ball faster than this. */
export const MIN_ABSENCE_MS = 1000
/** A ball that comes back within this distance may have been hidden all the time. */
const MAX_HIDDEN_TRAVEL_MM = 120
/** A ball that comes back this fast along the table was played while hidden, not served. */
const MIN_PLAYED_SPEED_MPS = 1
const VELOCITY_WINDOW_MS = 100
const MIN_STILL_MS = 700

/** An absence of the ball, or the end of the video. */
export interface Stoppage extends TimeRange {
    /** The samples since the previous stoppage. */
    segment: IndexRange
    /** Where the ball is next seen. Null at the end of the video. */
    restartMm: Point | null
    /** It comes back at rest or rolling, and not where it disappeared. */
    isBallMoved: boolean
    /** The players let go of the rods at some time during it. */
    hasStillRods: boolean
}

function isBallMoved(path: BallPath, lastIndex: number): boolean {
    const nextIndex = lastIndex + 1
    const scan = { fromIndex: nextIndex, toIndex: path.sampleCount - 1 }
    const [lastZoneIndex, nextZoneIndex] = [lastIndex, nextIndex].map(index =>
        getZoneIndex(path.xMm[index] / TABLE_LENGTH_MM),
    )
    return (
        lastZoneIndex !== nextZoneIndex &&
        computeDistanceMm(path, lastIndex, nextIndex) > MAX_HIDDEN_TRAVEL_MM &&
        Math.abs(measureLocalVelocity(path, scan, Infinity, VELOCITY_WINDOW_MS).x) <
            MIN_PLAYED_SPEED_MPS
    )
}

export function findStoppages(track: Track, path: BallPath): Stoppage[] {
    const { sampleCount, timesMs } = path
    const stoppages: Stoppage[] = []
    let firstIndex = 0
    for (let index = 0; index < sampleCount; index++) {
        const isLast = index === sampleCount - 1
        if (isLast || timesMs[index + 1] - timesMs[index] >= MIN_ABSENCE_MS) {
            const range = {
                startMs: timesMs[index],
                endMs: isLast ? path.endMs : timesMs[index + 1],
            }
            stoppages.push({
                ...range,
                segment: { firstIndex, lastIndex: index },
                restartMm: isLast ? null : getPositionMm(path, index + 1),
                isBallMoved: !isLast && isBallMoved(path, index),
                hasStillRods: findStillIntervals(track.slice(range), MIN_STILL_MS).length > 0,
            })
            firstIndex = index + 1
        }
    }
    return stoppages
}
