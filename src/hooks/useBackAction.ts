import { useEffect, useEffectEvent } from 'react'
import { useLeaveGuard } from './useLeaveGuard'

/** While `isEnabled`, going back calls `onBack` instead, which closes a mode of the screen. */
export function useBackAction(isEnabled: boolean, onBack: () => void): void {
    const guard = useLeaveGuard(isEnabled)
    const handleBack = useEffectEvent(() => {
        guard.stay()
        onBack()
    })
    useEffect(() => {
        if (guard.isAsking) handleBack()
    }, [guard.isAsking])
}
