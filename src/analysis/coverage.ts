import { sum } from 'd3-array'
import { TABLE_RODS, type TimeRange, type TrackingCoverage } from '@/types'
import { findBreaks, trimToActivity } from './breaks'
import { cleanTrack } from './cleaning/cleanTrack'
import { getZoneIndex, ZONE_COUNT } from './geometry/zones'
import { MIN_ABSENCE_MS } from './path/hiddenBall'
import type { Track } from './track'

/** Frame counts by zone index. */
interface ZoneCounts {
    seen: number[]
    hidden: number[]
}

/** A gap counts for the zone before it, unless it is long and ends elsewhere, like a dead ball. */
function addZoneCounts(counts: ZoneCounts, track: Track): void {
    let lastSeenIndex = -1
    let lastZoneIndex = 0
    for (let index = 0; index < track.frameCount; index++) {
        if (!track.isBallSeen(index)) {
            continue
        }
        const zoneIndex = getZoneIndex(track.getX(index))
        const hiddenCount = index - lastSeenIndex - 1
        if (hiddenCount > 0 && lastSeenIndex >= 0) {
            const gapMs = track.getTimeMs(index) - track.getTimeMs(lastSeenIndex)
            if (zoneIndex === lastZoneIndex || gapMs < MIN_ABSENCE_MS) {
                counts.hidden[lastZoneIndex] += hiddenCount
            }
        }
        counts.seen[zoneIndex]++
        lastSeenIndex = index
        lastZoneIndex = zoneIndex
    }
}

/** `track` is cleaned, and `breaks` are its breaks. */
export function measureCoverage(track: Track, breaks: readonly TimeRange[]): TrackingCoverage {
    const counts = {
        seen: new Array<number>(ZONE_COUNT).fill(0),
        hidden: new Array<number>(ZONE_COUNT).fill(0),
    }
    const activeTrack = trimToActivity(track)
    let playFrameCount = 0
    for (let index = 0; index <= breaks.length; index++) {
        const playTrack = activeTrack.slice({
            startMs: breaks[index - 1]?.endMs ?? -Infinity,
            endMs: breaks[index]?.startMs ?? Infinity,
        })
        playFrameCount += playTrack.frameCount
        addZoneCounts(counts, playTrack)
    }
    // A rod that never had the ball missed nothing.
    const rods = {
        A: { goalie: 1, defense: 1, midfield: 1, attack: 1 },
        B: { goalie: 1, defense: 1, midfield: 1, attack: 1 },
    }
    TABLE_RODS.forEach(({ side, rod }, zoneIndex) => {
        const seenCount = counts.seen[zoneIndex]
        if (seenCount > 0) {
            rods[side][rod] = seenCount / (seenCount + counts.hidden[zoneIndex])
        }
    })
    return { overall: playFrameCount > 0 ? sum(counts.seen) / playFrameCount : 0, rods }
}

/** Returns the share of the frames in play within `range` in which the ball was seen. */
export function computeCoverage(track: Track, range: TimeRange): TrackingCoverage {
    const rangeTrack = cleanTrack(track.slice(range))
    return measureCoverage(rangeTrack, findBreaks(rangeTrack))
}
