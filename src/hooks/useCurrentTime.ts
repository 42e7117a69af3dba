import { useEffect, useReducer } from 'react'
import { useServices } from './useServices'

/** Returns epoch milliseconds, and renders again when the user returns, perhaps on another day. */
export function useCurrentTime(): number {
    const { system } = useServices()
    const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0)
    useEffect(() => system.addForegroundListener(() => forceRender()), [system])
    return Date.now()
}
