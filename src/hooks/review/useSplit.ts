import { useState } from 'react'
import type { Playback } from '@/hooks/playback/usePlayback'
import { useAction } from '@/hooks/useAction'
import { useMessage } from '@/hooks/useMessage'
import { MIN_SPLIT_PART_MS } from '@/services/data/review/splitSet'
import { useSplitSetMutation } from '@/store'
import type { GameSet } from '@/types'

export interface Split {
    /** The time of the split that awaits confirmation, or null. */
    atMs: number | null
    propose: (atMs: number) => void
    cancel: () => void
    confirm: (atMs: number, hasChangedSides: boolean) => void
}

export function useSplit(set: GameSet, playback: Playback): Split {
    const showMessage = useMessage()
    const [splitSet] = useSplitSetMutation()
    const [proposedMs, setProposedMs] = useState<number | null>(null)

    const splitting = useAction(async (atMs: number, hasChangedSides: boolean) => {
        await splitSet({ setId: set.id, atMs, hasChangedSides }).unwrap()
        setProposedMs(null)
        showMessage('Split into two sets. You are reviewing the first.')
    })

    function propose(atMs: number): void {
        if (atMs < set.startMs + MIN_SPLIT_PART_MS || atMs > set.endMs - MIN_SPLIT_PART_MS) {
            showMessage('First move the video to the break between the two sets.')
            return
        }
        playback.pauseAt(atMs)
        setProposedMs(Math.round(atMs))
    }

    return { atMs: proposedMs, propose, cancel: () => setProposedMs(null), confirm: splitting.run }
}
