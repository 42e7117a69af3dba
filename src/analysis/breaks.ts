import type { TimeRange } from '@/types'
import type { Track } from './track'

/** The tracker reports values above 0.1 during play and near 0 for rods that stand still. */
const MIN_ACTIVITY = 0.05
/** Players also hold the rods still for a moment before a shot or a serve. */
const MIN_BREAK_MS = 3000

/** Returns the intervals of at least `minDurationMs` in which the rods stand still. */
export function findStillIntervals(track: Track, minDurationMs: number): TimeRange[] {
    const intervals: TimeRange[] = []
    let startIndex = 0
    for (let index = 0; index <= track.frameCount; index++) {
        if (index < track.frameCount && track.getTableActivity(index) < MIN_ACTIVITY) {
            continue
        }
        if (index > startIndex) {
            const startMs = Math.round(track.getTimeMs(startIndex))
            const endMs = Math.round(track.getTimeMs(Math.min(index, track.frameCount - 1)))
            if (endMs - startMs >= minDurationMs) {
                intervals.push({ startMs, endMs })
            }
        }
        startIndex = index + 1
    }
    return intervals
}

export function findBreaks(track: Track): TimeRange[] {
    return findStillIntervals(track, MIN_BREAK_MS)
}

/** Returns the frames from the first to the last in which the rods move. */
export function trimToActivity(track: Track): Track {
    let firstIndex = 0
    let lastIndex = track.frameCount - 1
    while (firstIndex <= lastIndex && track.getTableActivity(firstIndex) < MIN_ACTIVITY) {
        firstIndex++
    }
    while (lastIndex >= firstIndex && track.getTableActivity(lastIndex) < MIN_ACTIVITY) {
        lastIndex--
    }
    return track.sliceFrames({ firstIndex, lastIndex })
}
