import { useState } from 'react'
import { useAction } from '@/hooks/useAction'

type RevertChange = () => Promise<void> | void

export interface UndoHistory {
    canUndo: boolean
    recordChange: (revertChange: RevertChange) => void
    /** Reverts the last change. It stays in the history if reverting it fails. */
    undo: () => void
}

export function useUndoHistory(): UndoHistory {
    const [reverters, setReverters] = useState<RevertChange[]>([])

    const undoing = useAction(async () => {
        const revertChange = reverters.at(-1)
        await revertChange?.()
        setReverters(previous => previous.filter(other => other !== revertChange))
    })

    return {
        canUndo: reverters.length > 0,
        recordChange: revertChange => setReverters(previous => [...previous, revertChange]),
        undo: undoing.run,
    }
}
