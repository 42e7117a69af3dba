import sortBy from 'lodash/sortBy'
import type { AppContext } from '@/services/data/appContext'
import { requireSet } from '@/services/data/sets/requireSet'
import { goalSchema } from '@/services/validation'
import { countScore } from '@/statistics'
import type { BySide, Goal } from '@/types'

export interface GoalUpdate {
    setId: string
    /** Added if the set has no goal with its id. */
    goal: Goal
}

/** A set's goals and confirmed score after a change. */
export interface ReviewState {
    setId: string
    goals: Goal[]
    score: BySide<number>
}

export function saveGoal(context: AppContext, { setId, goal }: GoalUpdate): Promise<ReviewState> {
    const { sets, events, commit } = context.repositories
    return context.runExclusive(async () => {
        await requireSet(context, setId, ['review'])
        const otherGoals = (await events.listGoals(setId)).filter(({ id }) => id !== goal.id)
        const goals = sortBy([...otherGoals, goalSchema.parse(goal)], ['tMs', 'id'])
        const score = countScore(goals)
        await commit([events.prepareSaveGoal(setId, goal), sets.prepareSaveScore(setId, score)])
        return { setId, goals, score }
    })
}
