import type { Track } from '@/analysis'
import type { Point } from '@/types'

const TRAIL_DURATION_MS = 1200
/** The trail of a ball that has left play stays to the end of its goal's clip. */
const TRAIL_PERSISTENCE_MS = 3000
/** The ring is drawn only around a ball that was in play this recently. */
const MAX_BALL_AGE_MS = 50

export interface Trail {
    /** Runs of consecutive positions, as fractions of the frame, oldest first. */
    segments: Point[][]
    ballPosition: Point | null
}

/** The ball's latest path up to `tMs`. No line is drawn across a time without a ball. */
export function computeTrail(track: Track, tMs: number): Trail {
    const oldestIndex = track.findFrameIndex(tMs - TRAIL_PERSISTENCE_MS)
    let lastIndex = track.findFrameIndex(tMs + 1) - 1
    while (lastIndex >= oldestIndex && !track.hasBall(lastIndex)) lastIndex -= 1
    if (lastIndex < oldestIndex) return { segments: [], ballPosition: null }

    const lastMs = track.getTimeMs(lastIndex)
    const segments: Point[][] = [[]]
    for (
        let index = track.findFrameIndex(lastMs - TRAIL_DURATION_MS);
        index <= lastIndex;
        index++
    ) {
        if (track.hasBall(index)) segments[segments.length - 1].push(track.getImagePosition(index))
        else segments.push([])
    }
    return {
        segments: segments.filter(segment => segment.length > 1),
        ballPosition: tMs - lastMs <= MAX_BALL_AGE_MS ? track.getImagePosition(lastIndex) : null,
    }
}
