import { findGoalCandidate, type GoalCandidate } from './goals/candidate'
import { type BallPath, findSampleIndex } from './path/ballPath'
import { findServeIndex } from './possessions/serve'
import { findStoppages, isDeadBall } from './stoppages'
import type { IndexRange, Track } from './track'

/** Fetching, serving and scoring a ball takes longer than this. */
const MIN_GOAL_INTERVAL_MS = 3000

/** The samples from a serve to a dead ball. It includes the return of an in-and-out. */
export interface Rally extends IndexRange {
    goal: GoalCandidate | null
}

function createRally(
    track: Track,
    path: BallPath,
    range: IndexRange,
    goal: GoalCandidate | null,
): Rally {
    const goalIndex = goal?.type === 'normal' ? findSampleIndex(path, goal.tMs) : Infinity
    const lastIndex = Math.min(range.lastIndex, goalIndex)
    return { firstIndex: findServeIndex(track, path, { ...range, lastIndex }), lastIndex, goal }
}

export function splitIntoRallies(track: Track, path: BallPath): Rally[] {
    const rallies: Rally[] = []
    let firstIndex = 0
    let lastGoalMs = -Infinity
    for (const stoppage of findStoppages(track, path)) {
        const isTooSoon = stoppage.startMs - lastGoalMs < MIN_GOAL_INTERVAL_MS
        const goal = isTooSoon ? null : findGoalCandidate(path, firstIndex, stoppage)
        if (goal || isDeadBall(path, stoppage)) {
            const { lastIndex } = stoppage
            rallies.push(createRally(track, path, { firstIndex, lastIndex }, goal))
            firstIndex = lastIndex + 1
            lastGoalMs = goal?.tMs ?? lastGoalMs
        }
    }
    return rallies
}
