import { createBallPath } from '@/analysis/path/ballPath'
import { MIN_SEEN_CONFIDENCE, type Track } from '@/analysis/track'
import type { TimeRange } from '@/types'
import { findFalseSightings } from './falseSightings'

/** A ball flies across the table in less than this; earlier estimates are of a hidden ball. */
const MAX_EXIT_FLIGHT_MS = 600

/**
 * Finds the flights of a ball over a side wall. The tracker reports them as estimates, because an
 * airborne ball's position is inexact, but they are what tells a blocked shot from a goal.
 */
function findTableExits(track: Track): TimeRange[] {
    const exits: TimeRange[] = []
    let lastSeenIndex = -1
    let previousConfidence = 0
    for (let index = 0; index < track.frameCount; index++) {
        const confidence = track.getConfidence(index)
        if (confidence >= MIN_SEEN_CONFIDENCE) {
            lastSeenIndex = index
        } else if (
            confidence === 0 &&
            previousConfidence > 0 &&
            Math.abs(track.getY(index - 1) - 0.5) > 0.5
        ) {
            const endMs = track.getTimeMs(index)
            const startMs = Math.max(track.getTimeMs(lastSeenIndex + 1), endMs - MAX_EXIT_FLIGHT_MS)
            exits.push({ startMs, endMs })
        }
        previousConfidence = confidence
    }
    return exits
}

/** Returns `track` with the frames marked as seen in which the ball is taken to be, and no others. */
export function cleanTrack(rawTrack: Track): Track {
    const track = rawTrack.replaceConfidence(findTableExits(rawTrack), MIN_SEEN_CONFIDENCE)
    return track.replaceConfidence(findFalseSightings(createBallPath(track)), 0)
}
