import { TABLE_LENGTH_MM, TABLE_WIDTH_MM } from '@/types'
import type { IndexRange, Track } from './track'

/** A ball that is played leaves this radius; a spot's position only jitters. */
const MAX_SPOT_RADIUS_MM = 25
/** A longer step from or to a resting position, with no movement beside it, is a change of target. */
const MIN_JUMP_MM = 90
/** Fewer sightings cannot show that something rests: a shot leaves one at each position. */
const MIN_SPOT_FRAME_COUNT = 4
/** A ball is not played before a longer wait, so only its surroundings show what it is. */
const MAX_STEP_MS = 120

/** Consecutive sightings without a jump between them. */
interface Fragment extends IndexRange {
    seenFrameCount: number
    hasMoved: boolean
}

function splitAtJumps(track: Track): Fragment[] {
    const fragments: Fragment[] = []
    let fragment: Fragment | null = null
    let originXMm = 0
    let originYMm = 0
    let previousXMm = 0
    let previousYMm = 0
    for (let index = 0; index < track.frameCount; index++) {
        if (!track.isBallSeen(index)) {
            continue
        }
        const xMm = track.getX(index) * TABLE_LENGTH_MM
        const yMm = track.getY(index) * TABLE_WIDTH_MM
        if (!fragment || Math.hypot(xMm - previousXMm, yMm - previousYMm) >= MIN_JUMP_MM) {
            fragment = { firstIndex: index, lastIndex: index, seenFrameCount: 0, hasMoved: false }
            fragments.push(fragment)
            originXMm = xMm
            originYMm = yMm
        }
        fragment.lastIndex = index
        fragment.seenFrameCount++
        fragment.hasMoved ||= Math.hypot(xMm - originXMm, yMm - originYMm) > MAX_SPOT_RADIUS_MM
        previousXMm = xMm
        previousYMm = yMm
    }
    return fragments
}

/** Whether `neighbor` is a frame of a fast ball that `fragment` directly precedes or follows. */
function isAdjacentFlight(track: Track, fragment: Fragment, neighbor?: Fragment): boolean {
    if (!neighbor || neighbor.seenFrameCount > 1) {
        return false
    }
    const edgeIndex =
        neighbor.firstIndex > fragment.lastIndex ? fragment.lastIndex : fragment.firstIndex
    return (
        Math.abs(track.getTimeMs(neighbor.firstIndex) - track.getTimeMs(edgeIndex)) <= MAX_STEP_MS
    )
}

/** Returns `track` without ball-like spots: things that never move, and that no ball travels to or from. */
export function removeStaticSpots(track: Track): Track {
    const spots = splitAtJumps(track).filter(
        (fragment, index, fragments) =>
            !fragment.hasMoved &&
            fragment.seenFrameCount >= MIN_SPOT_FRAME_COUNT &&
            !isAdjacentFlight(track, fragment, fragments[index - 1]) &&
            !isAdjacentFlight(track, fragment, fragments[index + 1]),
    )
    return spots.length > 0 ? track.removeBall(spots) : track
}
