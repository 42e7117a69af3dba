import type { BySide, Goal } from '@/types'

export interface DerivationOptions {
    /** Counts pending goals as confirmed, for the provisional figures of goal review. */
    includePending?: boolean
}

export function isCountedGoal(goal: Goal, options: DerivationOptions): boolean {
    return goal.state === 'confirmed' || (goal.state === 'pending' && !!options.includePending)
}

/** Equal times are ordered by id, so that no result depends on the order of `goals`. */
export function sortGoals(goals: readonly Goal[]): Goal[] {
    return [...goals].sort((left, right) => left.tMs - right.tMs || (left.id < right.id ? -1 : 1))
}

export function countScore(
    goals: readonly Goal[],
    options: DerivationOptions = {},
): BySide<number> {
    const score = { A: 0, B: 0 }
    for (const goal of goals) {
        if (isCountedGoal(goal, options)) {
            score[goal.team] += 1
        }
    }
    return score
}
