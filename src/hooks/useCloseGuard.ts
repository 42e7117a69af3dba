import type { LeaveGuard } from './useLeaveGuard'
import { useToggle } from './useToggle'

export interface CloseGuard extends Omit<LeaveGuard, 'goBackWithoutAsking'> {
    requestClose: () => void
}

/** Like `useLeaveGuard`, for a form that is no screen: while `hasChanges`, closing it asks first. */
export function useCloseGuard(hasChanges: boolean, onClose: () => void): CloseGuard {
    const question = useToggle()
    return {
        isAsking: question.isOpen,
        requestClose: hasChanges ? question.open : onClose,
        stay: question.close,
        leave() {
            question.close()
            onClose()
        },
    }
}
