import { TABLE_LENGTH_MM, TABLE_WIDTH_MM } from '@/types'
import type { IndexRange, Track } from './track'

/** A ball that is played moves farther than this; a spot's position only jitters. */
const MAX_JITTER_MM = 20
/** A longer step from or to a resting position is a flight, or a change to another object. */
const MIN_JUMP_MM = 90
/** A hidden ball is dribbled farther along its rod than across it. */
const MIN_HIDDEN_SIDEWAYS_JUMP_MM = 200
/** Fewer sightings cannot show that something rests. */
const MIN_SPOT_FRAME_COUNT = 4
/** The frames of one flight are no farther apart than this. */
const MAX_FLIGHT_STEP_MS = 120

/** Consecutive sightings without a jump between them. A fast flight has one a frame. */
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
        const isAfterGap = fragment?.lastIndex !== index - 1
        if (
            !fragment ||
            Math.abs(xMm - previousXMm) >= MIN_JUMP_MM ||
            Math.abs(yMm - previousYMm) >= (isAfterGap ? MIN_HIDDEN_SIDEWAYS_JUMP_MM : MIN_JUMP_MM)
        ) {
            fragment = { firstIndex: index, lastIndex: index, seenFrameCount: 0, hasMoved: false }
            fragments.push(fragment)
            originXMm = xMm
            originYMm = yMm
        }
        fragment.lastIndex = index
        fragment.seenFrameCount++
        fragment.hasMoved ||= Math.hypot(xMm - originXMm, yMm - originYMm) > MAX_JITTER_MM
        previousXMm = xMm
        previousYMm = yMm
    }
    return fragments
}

/** Whether a fast ball flies straight to (`side` -1) or from (`side` 1) the fragment at `index`. */
function hasAdjacentFlight(
    track: Track,
    fragments: Fragment[],
    index: number,
    side: 1 | -1,
): boolean {
    const neighbor: Fragment | undefined = fragments[index + side]
    if (neighbor?.seenFrameCount !== 1) {
        return false
    }
    const [nearEdge, farEdge] =
        side > 0 ? (['firstIndex', 'lastIndex'] as const) : (['lastIndex', 'firstIndex'] as const)
    const restIndex = fragments[index][farEdge]
    const flightIndex = neighbor.firstIndex
    const beyondIndex = fragments[index + 2 * side]?.[nearEdge] ?? flightIndex
    const isAdjacent = (other: number): boolean =>
        Math.abs(track.getTimeMs(other) - track.getTimeMs(flightIndex)) <= MAX_FLIGHT_STEP_MS
    const flightX = track.getX(flightIndex)
    const isReversed = (flightX - track.getX(restIndex)) * (track.getX(beyondIndex) - flightX) < 0
    return isAdjacent(restIndex) && !(isAdjacent(beyondIndex) && isReversed)
}

/** Returns `track` without ball-like spots, which never move and which no ball flies to or from. */
export function removeStaticSpots(track: Track): Track {
    const spots = splitAtJumps(track).filter(
        (fragment, index, fragments) =>
            !fragment.hasMoved &&
            fragment.seenFrameCount >= MIN_SPOT_FRAME_COUNT &&
            !hasAdjacentFlight(track, fragments, index, -1) &&
            !hasAdjacentFlight(track, fragments, index, 1),
    )
    return spots.length > 0 ? track.removeBall(spots) : track
}
