import type { AppContext } from '@/services/data/appContext'
import { requireSet } from '@/services/data/sets/requireSet'
import { countScore } from '@/statistics'
import type { ReviewState } from './saveGoal'

export interface GoalReference {
    setId: string
    goalId: string
}

export function deleteGoal(
    context: AppContext,
    { setId, goalId }: GoalReference,
): Promise<ReviewState> {
    const { sets, events, commit } = context.repositories
    return context.runExclusive(async () => {
        await requireSet(context, setId, ['review'])
        const goals = (await events.listGoals(setId)).filter(({ id }) => id !== goalId)
        const score = countScore(goals)
        await commit([events.prepareDeleteGoal(setId, goalId), sets.prepareSaveScore(setId, score)])
        return { setId, goals, score }
    })
}
