import { useEffect, useState } from 'react'

/** Short enough for a display of whole seconds not to skip one. */
const TICK_INTERVAL_MS = 250

/** Returns the time since the epoch milliseconds `startedAt`. */
export function useElapsedMs(startedAt: number): number {
    const [now, setNow] = useState(startedAt)
    useEffect(() => {
        const intervalId = setInterval(() => setNow(Date.now()), TICK_INTERVAL_MS)
        return () => clearInterval(intervalId)
    }, [])
    return now - startedAt
}
