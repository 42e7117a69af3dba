import without from 'lodash/without'
import { useState } from 'react'
import { type Playback, usePlayback } from '@/hooks/playback/usePlayback'
import { type InputLock, useInputLock } from '@/hooks/useInputLock'
import {
    findNextPendingGoal,
    getGoalClip,
    getRestartClip,
    type UnexplainedRestart,
} from '@/statistics/review'
import type { Goal, SetRecord } from '@/types'
import { listOpenRestarts } from './reviewItems'
import type { UndoHistory } from './useUndoHistory'

export interface ReviewSelection {
    playback: Playback
    /** The key of the highlighted list item. */
    selectedKey: string | null
    /** The suggestions and restarts that the user has dismissed. */
    dismissedKeys: readonly string[]
    inputLock: InputLock
    highlightItem: (key: string) => void
    playGoal: (goal: Goal) => void
    playRestart: (restart: UnexplainedRestart) => void
    /** Plays the next pending goal, or else the first restart to check, given the saved `goals`. */
    advanceFrom: (decidedGoal: Goal, goals: Goal[]) => void
    dismissItem: (key: string) => void
    /** Also plays the next restart to check. */
    dismissRestart: (restart: UnexplainedRestart) => void
}

/** Which item of the review is selected, and the playback that shows it. */
export function useReviewSelection(
    record: SetRecord,
    fps: number,
    history: UndoHistory,
): ReviewSelection {
    const { set, possessions } = record
    const [firstGoal] = useState(() => record.goals.find(goal => goal.state === 'pending'))
    const playback = usePlayback(set, fps, firstGoal ? getGoalClip(firstGoal.tMs, set) : null)
    const [selectedKey, setSelectedKey] = useState(firstGoal?.id ?? null)
    const [dismissedKeys, setDismissedKeys] = useState<string[]>([])
    const inputLock = useInputLock()

    function playGoal(goal: Goal): void {
        setSelectedKey(goal.id)
        playback.playClip(getGoalClip(goal.tMs, set))
    }

    function playRestart(restart: UnexplainedRestart): void {
        setSelectedKey(restart.id)
        playback.playClip(getRestartClip(restart, set))
    }

    function dismissItem(key: string): void {
        inputLock.lock()
        setDismissedKeys(keys => [...keys, key])
        history.recordChange(() => {
            setDismissedKeys(keys => without(keys, key))
            setSelectedKey(key)
        })
    }

    return {
        playback,
        selectedKey,
        dismissedKeys,
        inputLock,
        highlightItem: setSelectedKey,
        playGoal,
        playRestart,
        advanceFrom(decidedGoal, goals) {
            const nextGoal = findNextPendingGoal(goals, decidedGoal)
            const [restart] = listOpenRestarts({ possessions, goals }, dismissedKeys)
            inputLock.lock()
            if (nextGoal) playGoal(nextGoal)
            else if (restart) playRestart(restart)
            else setSelectedKey(decidedGoal.id)
        },
        dismissItem,
        dismissRestart({ id }) {
            const [nextRestart] = listOpenRestarts(record, [...dismissedKeys, id])
            dismissItem(id)
            if (nextRestart) playRestart(nextRestart)
        },
    }
}
