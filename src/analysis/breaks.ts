import type { TimeRange } from '@/types'
import type { Track } from './track'

/** The tracker reports values above 0.1 during play and near 0 for rods that stand still. */
const MIN_ACTIVITY = 0.05
/** Players also hold the rods still for a moment before a shot or a serve. */
const MIN_BREAK_MS = 3000

/** Returns the intervals in which the rods stand still, those at the track's ends included. */
export function findBreaks(track: Track): TimeRange[] {
    const breaks: TimeRange[] = []
    let startIndex = 0
    for (let index = 0; index <= track.frameCount; index++) {
        if (index < track.frameCount && track.getTableActivity(index) < MIN_ACTIVITY) {
            continue
        }
        if (index > startIndex) {
            const startMs = Math.round(track.getTimeMs(startIndex))
            const endMs = Math.round(track.getTimeMs(Math.min(index, track.frameCount - 1)))
            if (endMs - startMs >= MIN_BREAK_MS) {
                breaks.push({ startMs, endMs })
            }
        }
        startIndex = index + 1
    }
    return breaks
}
