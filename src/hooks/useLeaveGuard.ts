import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native'
import { useRef, useState } from 'react'

const BACK_ACTION_TYPES = ['GO_BACK', 'POP']

export interface LeaveGuard {
    /** The user tried to go back and has not answered yet. */
    isAsking: boolean
    leave: () => void
    stay: () => void
    /** For leaving after a save. */
    goBackWithoutAsking: () => void
}

/**
 * While `isEnabled`, blocks the header's back button, Android's back and the iOS swipe until
 * `leave` is called. The screen's own `replace` and `popTo` pass.
 */
export function useLeaveGuard(isEnabled: boolean): LeaveGuard {
    const navigation = useNavigation()
    const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)
    const isReleased = useRef(false)

    usePreventRemove(isEnabled, ({ data: { action } }) => {
        if (BACK_ACTION_TYPES.includes(action.type) && !isReleased.current) setBlockedAction(action)
        else navigation.dispatch(action)
    })

    function leave(): void {
        setBlockedAction(null)
        if (blockedAction) navigation.dispatch(blockedAction)
    }

    function goBackWithoutAsking(): void {
        isReleased.current = true
        navigation.goBack()
    }

    return {
        isAsking: blockedAction !== null,
        leave,
        stay: () => setBlockedAction(null),
        goBackWithoutAsking,
    }
}
