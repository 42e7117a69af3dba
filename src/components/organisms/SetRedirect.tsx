import { StackActions, useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'
import { SET_ROUTES } from '@/hooks/useOpenSet'
import type { SetStatus } from '@/types'

export interface SetRedirectProps {
    setId: string
    status: SetStatus
    delayMs?: number
}

/** Replaces the current screen with the one that continues a set in `status`. */
export function SetRedirect({ setId, status, delayMs = 0 }: SetRedirectProps): null {
    const navigation = useNavigation()
    useEffect(() => {
        const action = StackActions.replace(SET_ROUTES[status], { setId })
        const timeoutId = setTimeout(() => navigation.dispatch(action), delayMs)
        return () => clearTimeout(timeoutId)
    }, [navigation, setId, status, delayMs])
    return null
}
