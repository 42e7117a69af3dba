import type { Goal, TimeRange } from '@/types'
import type { UnexplainedRestart } from './scoreCheck'

const CLIP_LEAD_MS = 5000
const CLIP_TAIL_MS = 2000
/** No ball is fetched, served and scored within this time, so two such goals are likely one. */
const DUPLICATE_WINDOW_MS = 3000

/** The part of the video that shows a goal at `tMs`, clamped to `bounds`. */
export function getGoalClip(tMs: number, bounds: TimeRange): TimeRange {
    return {
        startMs: Math.max(bounds.startMs, tMs - CLIP_LEAD_MS),
        endMs: Math.min(bounds.endMs, tMs + CLIP_TAIL_MS),
    }
}

/** The first pending goal after `decidedGoal`, or else the first before it. `goals` is in time order. */
export function findNextPendingGoal(goals: readonly Goal[], decidedGoal: Goal): Goal | undefined {
    const pendingGoals = goals.filter(
        ({ id, state }) => state === 'pending' && id !== decidedGoal.id,
    )
    return pendingGoals.find(goal => goal.tMs >= decidedGoal.tMs) ?? pendingGoals[0]
}

/** Another goal, not rejected, that is so close to `goal` that both may be the same one. */
export function findNearbyGoal(
    goals: readonly Goal[],
    goal: Pick<Goal, 'id' | 'tMs'>,
): Goal | undefined {
    return goals.find(
        ({ id, state, tMs }) =>
            id !== goal.id &&
            state !== 'rejected' &&
            Math.abs(tMs - goal.tMs) <= DUPLICATE_WINDOW_MS,
    )
}

/** Like a goal's clip, but it runs on towards the restart, since the goal's time is a guess. */
export function getRestartClip(
    { goalMs, restartMs }: Pick<UnexplainedRestart, 'goalMs' | 'restartMs'>,
    bounds: TimeRange,
): TimeRange {
    const lastMs = Math.min(restartMs, goalMs + CLIP_LEAD_MS)
    return { ...getGoalClip(goalMs, bounds), endMs: getGoalClip(lastMs, bounds).endMs }
}
