import { useEffect, useRef, useState } from 'react'
import { useServices } from '@/hooks/useServices'

export interface Foreground {
    isForeground: boolean
    /** Resolves at once, or when the user returns to the app. */
    waitForForeground: () => Promise<void>
}

export function useForeground(): Foreground {
    const { system } = useServices()
    const [isForeground, setIsForeground] = useState(true)
    // An asynchronous caller needs the present value, not that of its render.
    const latestIsForeground = useRef(true)

    useEffect(
        () =>
            system.addForegroundListener(value => {
                latestIsForeground.current = value
                setIsForeground(value)
            }),
        [system],
    )

    async function waitForForeground(): Promise<void> {
        if (latestIsForeground.current) return
        await new Promise<void>(resolve => {
            const unsubscribe = system.addForegroundListener(value => {
                if (!value) return
                unsubscribe()
                resolve()
            })
        })
    }

    return { isForeground, waitForForeground }
}
