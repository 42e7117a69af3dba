import { useEffect, useEffectEvent, useState } from 'react'

export interface Countdown {
    /** Null while no countdown runs. */
    secondsLeft: number | null
    start: (seconds: number) => void
    cancel: () => void
}

/** Calls `onTick` after each second, last with 0. It is cancelled when `isEnabled` turns false. */
export function useCountdown(isEnabled: boolean, onTick: (secondsLeft: number) => void): Countdown {
    const [secondsLeft, setSecondsLeft] = useState<number | null>(null)
    const reportTick = useEffectEvent(onTick)
    if (!isEnabled && secondsLeft !== null) setSecondsLeft(null)

    useEffect(() => {
        if (secondsLeft === null) return undefined
        const timeoutId = setTimeout(() => {
            setSecondsLeft(secondsLeft > 1 ? secondsLeft - 1 : null)
            reportTick(secondsLeft - 1)
        }, 1_000)
        return () => clearTimeout(timeoutId)
    }, [secondsLeft])

    return { secondsLeft, start: setSecondsLeft, cancel: () => setSecondsLeft(null) }
}
