import isEqual from 'lodash/isEqual'
import { useState } from 'react'
import { v4 as createId } from 'uuid'
import { useAction } from '@/hooks/useAction'
import type { UnexplainedRestart } from '@/statistics/review'
import { useDeleteGoalMutation, useSaveGoalMutation } from '@/store'
import type { Goal, GoalState, SetRecord, Side } from '@/types'
import type { ReviewSelection } from './useReviewSelection'
import type { UndoHistory } from './useUndoHistory'

/** Each change of a mutation's status would render the whole screen again. */
const WITHOUT_STATUS = { selectFromResult: () => ({}) }

/** A goal in the editor. A new one has no team until the user chooses it. */
export interface GoalDraft extends Omit<Goal, 'team'> {
    team: Side | null
}

export interface GoalActions {
    /** Null while the editor is closed. */
    draft: GoalDraft | null
    hasDraftChanges: boolean
    startAdding: () => void
    startEditing: (goal: Goal) => void
    closeEditor: () => void
    changeDraft: (changes: Partial<GoalDraft>) => void
    /** Does nothing while the draft has no team. */
    saveDraft: () => void
    decideGoal: (goal: Goal, state: GoalState) => void
    removeGoal: (goal: Goal) => void
    addRestartGoal: (restart: UnexplainedRestart) => void
}

function createManualGoal(tMs: number): Omit<Goal, 'team'> {
    return {
        id: createId(),
        tMs: Math.round(tMs),
        type: 'normal',
        source: 'manual',
        state: 'confirmed',
        isOwnGoal: false,
        confidence: null,
        possessionId: null,
    }
}

/** What the user can do to goals. The selection moves only after a write has succeeded. */
export function useGoalActions(
    { set, goals }: SetRecord,
    selection: ReviewSelection,
    history: UndoHistory,
): GoalActions {
    const { playback, inputLock } = selection
    const [saveGoal] = useSaveGoalMutation(WITHOUT_STATUS)
    const [deleteGoal] = useDeleteGoalMutation(WITHOUT_STATUS)
    const [draft, setDraft] = useState<GoalDraft | null>(null)
    const [initialDraft, setInitialDraft] = useState<GoalDraft | null>(null)

    /** Saves `goal`, or deletes it if null. Resolves to the set's goals afterwards. */
    async function writeGoal(goalId: string, goal: Goal | null): Promise<Goal[]> {
        const setId = set.id
        const request = goal ? saveGoal({ setId, goal }) : deleteGoal({ setId, goalId })
        return (await request.unwrap()).goals
    }

    /** `writeGoal`, as a change that can be undone. */
    async function changeGoal(goalId: string, goal: Goal | null): Promise<Goal[]> {
        const previousGoal = goals.find(({ id }) => id === goalId) ?? null
        const savedGoals = await writeGoal(goalId, goal)
        history.recordChange(async () => {
            await writeGoal(goalId, previousGoal)
            if (previousGoal) selection.playGoal(previousGoal)
        })
        return savedGoals
    }

    function openEditor(goal: GoalDraft): void {
        playback.pauseAt(goal.tMs)
        inputLock.lock()
        setInitialDraft(goal)
        setDraft(goal)
    }

    function closeEditor(): void {
        inputLock.lock()
        setDraft(null)
    }

    const decision = useAction(async (goal: Goal) => {
        selection.advanceFrom(goal, await changeGoal(goal.id, goal))
    })
    const saving = useAction(async () => {
        if (!draft?.team) return
        await changeGoal(draft.id, { ...draft, team: draft.team })
        closeEditor()
        selection.highlightItem(draft.id)
    })
    const removal = useAction(async (goal: Goal) => {
        await changeGoal(goal.id, null)
        inputLock.lock()
    })

    return {
        draft,
        hasDraftChanges: draft !== null && !isEqual(draft, initialDraft),
        startAdding: () =>
            openEditor({ ...createManualGoal(playback.clock.getTimeMs()), team: null }),
        startEditing: openEditor,
        closeEditor,
        changeDraft: changes => setDraft(previous => previous && { ...previous, ...changes }),
        saveDraft: saving.run,
        decideGoal: (goal, state) => decision.run({ ...goal, state }),
        removeGoal: removal.run,
        addRestartGoal: ({ rejectedGoal, goalMs, team }) =>
            decision.run({
                ...(rejectedGoal ?? createManualGoal(goalMs)),
                team,
                state: 'confirmed',
            }),
    }
}
