import { useState } from 'react'
import { v4 as createId } from 'uuid'
import { useAction } from '@/hooks/useAction'
import type { UnexplainedRestart } from '@/statistics/review'
import type { Goal, GoalState, SetRecord, Side } from '@/types'
import { useGoalHistory } from './useGoalHistory'
import type { ReviewSelection } from './useReviewSelection'

/** A goal in the editor. A new one has no team until the user chooses it. */
export interface GoalDraft extends Omit<Goal, 'team'> {
    team: Side | null
}

export interface GoalActions {
    /** Null while the editor is closed. */
    draft: GoalDraft | null
    startAdding: () => void
    startEditing: (goal: Goal) => void
    closeEditor: () => void
    changeDraft: (changes: Partial<GoalDraft>) => void
    /** Does nothing while the draft has no team. */
    saveDraft: () => void
    decideGoal: (goal: Goal, state: GoalState) => void
    removeGoal: (goal: Goal) => void
    addRestartGoal: (restart: UnexplainedRestart) => void
    canUndo: boolean
    undo: () => void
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
export function useGoalActions(record: SetRecord, selection: ReviewSelection): GoalActions {
    const { playback, inputLock } = selection
    const { canUndo, changeGoal, undoChange } = useGoalHistory(record)
    const [draft, setDraft] = useState<GoalDraft | null>(null)

    function openEditor(goal: GoalDraft): void {
        playback.pauseAt(goal.tMs)
        inputLock.lock()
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
    const undoing = useAction(async () => {
        const restoredGoal = await undoChange()
        if (restoredGoal) selection.playGoal(restoredGoal)
    })

    return {
        draft,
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
        canUndo,
        undo: undoing.run,
    }
}
