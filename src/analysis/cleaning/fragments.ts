import type { BallPath } from '@/analysis/path/ballPath'
import type { IndexRange } from '@/analysis/track'

/** A longer step between two samples is a flight, or a change to another object. */
const MIN_JUMP_MM = { x: 70, y: 90 }
/** The same for a ball that is dribbled while hidden, along the table and across it. */
const MIN_HIDDEN_JUMP_MM = { x: 90, y: 200 }

/** Consecutive samples without a jump between them. A fast flight has one a sample. */
export interface Fragment extends IndexRange {
    /** The farthest that it gets from its first sample, along the table and across it. */
    travelXMm: number
    travelYMm: number
}

export function splitAtJumps(path: BallPath): Fragment[] {
    const { sampleCount, timesMs, xMm, yMm } = path
    const fragments: Fragment[] = []
    const minGapMs = 1.5 * path.sampleIntervalMs
    let firstIndex = 0
    let travelXMm = 0
    let travelYMm = 0
    for (let index = 0; index < sampleCount; index++) {
        travelXMm = Math.max(travelXMm, Math.abs(xMm[index] - xMm[firstIndex]))
        travelYMm = Math.max(travelYMm, Math.abs(yMm[index] - yMm[firstIndex]))
        const isBeforeGap = timesMs[index + 1] - timesMs[index] >= minGapMs
        const minJumpMm = isBeforeGap ? MIN_HIDDEN_JUMP_MM : MIN_JUMP_MM
        if (
            index === sampleCount - 1 ||
            Math.abs(xMm[index + 1] - xMm[index]) >= minJumpMm.x ||
            Math.abs(yMm[index + 1] - yMm[index]) >= minJumpMm.y
        ) {
            fragments.push({ firstIndex, lastIndex: index, travelXMm, travelYMm })
            firstIndex = index + 1
            travelXMm = 0
            travelYMm = 0
        }
    }
    return fragments
}

/** Returns one fragment for two that continue each other. */
export function joinFragments(first: Fragment, second: Fragment): Fragment {
    return {
        firstIndex: first.firstIndex,
        lastIndex: second.lastIndex,
        travelXMm: Math.max(first.travelXMm, second.travelXMm),
        travelYMm: Math.max(first.travelYMm, second.travelYMm),
    }
}
