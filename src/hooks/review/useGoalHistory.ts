import { useState } from 'react'
import { useDeleteGoalMutation, useSaveGoalMutation } from '@/store'
import type { Goal, SetRecord } from '@/types'

interface GoalChange {
    goalId: string
    /** Null for a goal that the change added. */
    previousGoal: Goal | null
}

export interface GoalHistory {
    canUndo: boolean
    /** Saves `goal`, or deletes it if null. Resolves to the set's goals afterwards. */
    changeGoal: (goalId: string, goal: Goal | null) => Promise<Goal[]>
    /** Reverts the last change. Resolves to the goal that it restored, if any. */
    undoChange: () => Promise<Goal | null>
}

/** Writes goal changes and remembers how to revert them. A failed write changes neither. */
export function useGoalHistory({ set, goals }: SetRecord): GoalHistory {
    const [saveGoal] = useSaveGoalMutation()
    const [deleteGoal] = useDeleteGoalMutation()
    const [changes, setChanges] = useState<GoalChange[]>([])

    async function writeGoal(goalId: string, goal: Goal | null): Promise<Goal[]> {
        const setId = set.id
        const request = goal ? saveGoal({ setId, goal }) : deleteGoal({ setId, goalId })
        return (await request.unwrap()).goals
    }

    return {
        canUndo: changes.length > 0,
        async changeGoal(goalId, goal) {
            const previousGoal = goals.find(({ id }) => id === goalId) ?? null
            const savedGoals = await writeGoal(goalId, goal)
            setChanges(previous => [...previous, { goalId, previousGoal }])
            return savedGoals
        },
        async undoChange() {
            const change = changes.at(-1)
            if (!change) return null
            await writeGoal(change.goalId, change.previousGoal)
            setChanges(previous => previous.filter(other => other !== change))
            return change.previousGoal
        },
    }
}
