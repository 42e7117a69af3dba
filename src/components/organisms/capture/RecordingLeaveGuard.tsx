import type { JSX } from 'react'
import { ConfirmDialog } from '@/components/molecules/ConfirmDialog'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'

export interface RecordingLeaveGuardProps {
    onStop: () => void
}

/** While it is mounted, going back offers to stop the recording instead. */
export function RecordingLeaveGuard({ onStop }: RecordingLeaveGuardProps): JSX.Element | null {
    const { isAsking, stay } = useLeaveGuard(true)
    if (!isAsking) return null
    return (
        <ConfirmDialog
            title="Stop filming?"
            message="What you have filmed so far is kept."
            confirmLabel="Stop and save"
            cancelLabel="Keep filming"
            onConfirm={onStop}
            onCancel={stay}
        />
    )
}
