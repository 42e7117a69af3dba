import { useEffect, useState } from 'react'

/** Longer than the interval of a double tap. */
export const INPUT_LOCK_MS = 400

export interface InputLock {
    isLocked: boolean
    lock: () => void
}

/** For a tap that puts another control under the finger, which a double tap would then press. */
export function useInputLock(): InputLock {
    const [isLocked, setIsLocked] = useState(false)
    useEffect(() => {
        if (!isLocked) return
        const timeoutId = setTimeout(() => setIsLocked(false), INPUT_LOCK_MS)
        return () => clearTimeout(timeoutId)
    }, [isLocked])
    return { isLocked, lock: () => setIsLocked(true) }
}
