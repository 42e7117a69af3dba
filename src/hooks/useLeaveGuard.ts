import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native'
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
 * While `isEnabled`, holds back the header's back button, Android's back and the iOS swipe until
 * `leave` is called. The screen's own `replace` and `popTo` pass.
 */
export function useLeaveGuard(isEnabled: boolean): LeaveGuard {
    const navigation = useNavigation()
    const [heldAction, setHeldAction] = useState<NavigationAction | null>(null)
    const isReleased = useRef(false)

    usePreventRemove(isEnabled, ({ data: { action } }) => {
        if (BACK_ACTION_TYPES.includes(action.type) && !isReleased.current) setHeldAction(action)
        else navigation.dispatch(action)
    })

    function leave(): void {
        setHeldAction(null)
        if (heldAction) navigation.dispatch(heldAction)
    }

    function goBackWithoutAsking(): void {
        isReleased.current = true
        navigation.goBack()
    }

    return {
        isAsking: heldAction !== null,
        leave,
        stay: () => setHeldAction(null),
        goBackWithoutAsking,
    }
}
