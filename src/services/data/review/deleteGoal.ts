import type { AppContext } from '../appContext'
import { requireSet } from '../sets/requireSet'
import type { ReviewState } from './saveGoal'
import { countScore } from '@/statistics'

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
