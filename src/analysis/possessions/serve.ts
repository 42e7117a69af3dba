import { type BallPath, computeDistanceMm, computeElapsedMs } from '@/analysis/path/ballPath'
import { isGapEstimated } from '@/analysis/path/hiddenBall'
import { findStallIndex, measureLocalVelocity } from '@/analysis/path/motion'
import type { IndexRange, Track } from '@/analysis/track'
import { BALL_DIAMETER_MM, TABLE_WIDTH_MM } from '@/types'

const VELOCITY_WINDOW_MS = 200
/** A served ball below this speed was placed on the table, not rolled in. */
const MIN_ROLLING_SPEED_MPS = 0.1
/** A placed ball has been touched once it is this far from where it lay. */
const MIN_TOUCH_DISTANCE_MM = 12
/** A shorter gap is a missed detection, not a hand. */
const MIN_IN_HAND_MS = 200

function isAtSideWall(yMm: number): boolean {
    return Math.min(yMm, TABLE_WIDTH_MM - yMm) < 1.5 * BALL_DIAMETER_MM
}

/** Returns the sample from which a placed ball is in play. A hand can uncover it before letting go. */
export function findServeIndex(track: Track, path: BallPath, rally: IndexRange): number {
    let serveIndex = rally.firstIndex
    for (let index = serveIndex; index < rally.lastIndex; index++) {
        if (computeDistanceMm(path, rally.firstIndex, index + 1) > BALL_DIAMETER_MM / 2) {
            break
        }
        if (
            computeElapsedMs(path, index, index + 1) >= MIN_IN_HAND_MS &&
            !isGapEstimated(track, path, index)
        ) {
            serveIndex = index + 1
        }
    }
    return serveIndex
}

function findFirstTouchIndex(path: BallPath, { firstIndex, lastIndex }: IndexRange): number {
    for (let index = firstIndex + 1; index <= lastIndex; index++) {
        if (computeDistanceMm(path, firstIndex, index) >= MIN_TOUCH_DISTANCE_MM) {
            return index - 1
        }
    }
    return firstIndex
}

/**
 * Returns the sample at which a served ball is first controlled: where a placed ball starts to move,
 * or a rolling one stops or turns away from the side walls. Null if it rolls on untouched.
 */
export function findFirstControlIndex(path: BallPath, range: IndexRange): number | null {
    let index = range.firstIndex
    while (index < range.lastIndex) {
        const scan = { fromIndex: index, toIndex: range.lastIndex }
        const velocity = measureLocalVelocity(path, scan, Infinity, VELOCITY_WINDOW_MS)
        if (Math.hypot(velocity.x, velocity.y) < MIN_ROLLING_SPEED_MPS) {
            return index === range.firstIndex ? findFirstTouchIndex(path, range) : index
        }
        const stallIndex = findStallIndex(path, scan, velocity)
        if (stallIndex === null || !isAtSideWall(path.yMm[stallIndex])) {
            return stallIndex
        }
        index = stallIndex + 1
    }
    return null
}
