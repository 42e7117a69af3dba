import { TABLE_RODS, type TimeRange, type TrackingCoverage } from '@/types'
import { findBreaks } from './breaks'
import { getZoneIndex, ZONE_COUNT } from './geometry/zones'
import type { Track } from './track'

/** Returns the share of frames with a seen ball in `range`, without the breaks. */
export function computeCoverage(fullTrack: Track, range: TimeRange): TrackingCoverage {
    const track = fullTrack.slice(range)
    const frameCounts = new Array<number>(ZONE_COUNT).fill(0)
    const seenCounts = new Array<number>(ZONE_COUNT).fill(0)
    let playFrameCount = 0
    let startIndex = 0
    for (const { startMs, endMs } of [...findBreaks(track), { startMs: Infinity, endMs: 0 }]) {
        const endIndex = track.findFrameIndex(startMs)
        for (let index = startIndex; index < endIndex; index++) {
            playFrameCount++
            if (track.hasBall(index)) {
                const zoneIndex = getZoneIndex(track.getX(index))
                frameCounts[zoneIndex]++
                seenCounts[zoneIndex] += Number(track.isBallSeen(index))
            }
        }
        startIndex = track.findFrameIndex(endMs)
    }
    const rods = {
        A: { goalie: 1, defense: 1, midfield: 1, attack: 1 },
        B: { goalie: 1, defense: 1, midfield: 1, attack: 1 },
    }
    let seenCount = 0
    TABLE_RODS.forEach(({ side, rod }, zoneIndex) => {
        seenCount += seenCounts[zoneIndex]
        if (frameCounts[zoneIndex] > 0) {
            rods[side][rod] = seenCounts[zoneIndex] / frameCounts[zoneIndex]
        }
    })
    return { overall: playFrameCount > 0 ? seenCount / playFrameCount : 0, rods }
}
