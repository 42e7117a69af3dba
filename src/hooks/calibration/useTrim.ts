import { useState } from 'react'
import { useMessage } from '@/hooks/useMessage'
import { MIN_VIDEO_DURATION_MS } from '@/services/data/recordings/validateVideo'
import type { TimeRange } from '@/types'

export interface Trim {
    range: TimeRange
    isTrimmed: boolean
    hasChanges: boolean
    setStart: (startMs: number) => void
    setEnd: (endMs: number) => void
    reset: () => void
}

/** The part of `bounds` that will be analyzed. A cut that leaves too little is refused. */
export function useTrim(initialRange: TimeRange, bounds: TimeRange): Trim {
    const showMessage = useMessage()
    const [editedRange, setEditedRange] = useState<TimeRange | null>(null)
    const { startMs, endMs } = editedRange ?? initialRange

    function changeRange(range: TimeRange): void {
        if (range.endMs - range.startMs >= MIN_VIDEO_DURATION_MS) {
            setEditedRange(range)
        } else {
            showMessage(
                `Keep at least ${MIN_VIDEO_DURATION_MS / 1000} seconds between start and end.`,
            )
        }
    }

    return {
        range: { startMs, endMs },
        isTrimmed: startMs > bounds.startMs || endMs < bounds.endMs,
        hasChanges: editedRange !== null,
        setStart: tMs => changeRange({ startMs: tMs, endMs }),
        setEnd: tMs => changeRange({ startMs, endMs: tMs }),
        reset: () => setEditedRange(bounds),
    }
}
