import { useEffect, useState } from 'react'
import { useServices } from '@/hooks/useServices'

/** A recording grows by 4 MB in this time. */
const POLL_INTERVAL_MS = 2_000

/** Polls the free storage while `isEnabled`. Returns null while it is unknown. */
export function useFreeBytes(isEnabled: boolean): number | null {
    const { files } = useServices()
    const [freeBytes, setFreeBytes] = useState<number | null>(null)

    useEffect(() => {
        if (!isEnabled) return undefined
        const readFreeBytes = (): Promise<void> =>
            files.getFreeBytes().then(setFreeBytes, () => setFreeBytes(null))
        void readFreeBytes()
        const intervalId = setInterval(readFreeBytes, POLL_INTERVAL_MS)
        return () => clearInterval(intervalId)
    }, [files, isEnabled])

    return freeBytes
}
