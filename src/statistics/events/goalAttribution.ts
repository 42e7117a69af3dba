import findLast from 'lodash/findLast'
import { type Goal, OPPOSING_SIDE, type Side } from '@/types'
import type { DerivedPossession } from './types'

/** A deflected or slowly rolling ball reaches the goal within this time of its release. */
const MAX_GOAL_DELAY_MS = 3000

function getSendingSide(goal: Goal): Side {
    return goal.isOwnGoal ? OPPOSING_SIDE[goal.team] : goal.team
}

/** Whether `possession` can have sent the ball in, given the goal's team, own-goal mark and time. */
export function isPlausibleSource(possession: DerivedPossession, goal: Goal): boolean {
    return (
        possession.team === getSendingSide(goal) &&
        possession.startMs <= goal.tMs &&
        goal.tMs - possession.endMs <= MAX_GOAL_DELAY_MS
    )
}

/**
 * Finds the source of `goal` among the possessions of the rally that it ended: the stored one while
 * it is plausible, otherwise the sending team's last. An own goal has none if the scoring team had
 * the ball after that.
 */
export function findGoalSource(
    goal: Goal,
    rallyPossessions: readonly DerivedPossession[],
): DerivedPossession | null {
    const stored = rallyPossessions.find(({ id }) => id === goal.possessionId)
    if (stored && isPlausibleSource(stored, goal)) {
        return stored
    }
    const candidates = goal.isOwnGoal ? rallyPossessions.slice(-1) : rallyPossessions
    return findLast(candidates, ({ team }) => team === getSendingSide(goal)) ?? null
}
