import type { Goal, Possession } from '@/types'
import { findGoalSource } from './goalAttribution'
import { type DerivationOptions, isCountedGoal, sortGoals } from './goalSelection'
import { assignOutcomes } from './outcomes'
import { splitRallies } from './rallySplitting'
import type { AttributedGoal, DerivedPossession, Rally } from './types'

export interface DerivedEvents {
    /** In time order, without those between a goal and its restart. A scoring release is a shot. */
    possessions: DerivedPossession[]
    /** The goals that count, in time order. */
    goals: AttributedGoal[]
    rallies: Rally[]
}

export function deriveEvents(
    storedPossessions: readonly Possession[],
    storedGoals: readonly Goal[],
    options: DerivationOptions = {},
): DerivedEvents {
    const sortedGoals = sortGoals(storedGoals)
    const standingGoals = sortedGoals.filter(goal => goal.state !== 'rejected')
    const rallies = splitRallies(storedPossessions, standingGoals).map(
        ({ startMs, endMs, possessions, goal }): Rally => ({
            startMs,
            endMs,
            possessions,
            goal:
                goal && isCountedGoal(goal, options)
                    ? { ...goal, possession: findGoalSource(goal, possessions) }
                    : null,
        }),
    )
    const possessions = rallies.flatMap(rally => rally.possessions)
    assignOutcomes(possessions, rallies, sortedGoals)
    return { possessions, goals: rallies.flatMap(rally => rally.goal ?? []), rallies }
}
