import type { JSX } from 'react'
import type { LeaveGuard } from '@/hooks/useLeaveGuard'
import { ConfirmDialog } from './ConfirmDialog'

export interface DiscardDialogProps {
    guard: Pick<LeaveGuard, 'isAsking' | 'leave' | 'stay'>
    message: string
}

/** Asks before the user leaves a screen or form with unsaved edits. */
export function DiscardDialog({ guard, message }: DiscardDialogProps): JSX.Element | null {
    if (!guard.isAsking) return null
    return (
        <ConfirmDialog
            title="Discard changes?"
            message={message}
            confirmLabel="Discard"
            cancelLabel="Keep editing"
            isDestructive
            onConfirm={guard.leave}
            onCancel={guard.stay}
        />
    )
}
