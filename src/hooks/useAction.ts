import { useRef, useState } from 'react'
import { getErrorMessage } from '@/store'
import { useMessage } from './useMessage'

export interface Action<Arguments extends unknown[]> {
    run: (...actionArguments: Arguments) => void
    isRunning: boolean
}

/**
 * Wraps an asynchronous user action. A call while it runs is ignored, so a double tap acts once. A
 * rejection is shown as a message, unless `onError` handles it.
 */
export function useAction<Arguments extends unknown[]>(
    perform: (...actionArguments: Arguments) => Promise<unknown>,
    onError?: (error: unknown) => void,
): Action<Arguments> {
    const showMessage = useMessage()
    const [isRunning, setIsRunning] = useState(false)
    // State lags one render behind, which is long enough for a second tap.
    const isLocked = useRef(false)

    async function run(...actionArguments: Arguments): Promise<void> {
        if (isLocked.current) return
        isLocked.current = true
        setIsRunning(true)
        try {
            await perform(...actionArguments)
        } catch (error) {
            if (onError) onError(error)
            else showMessage(getErrorMessage(error))
        } finally {
            isLocked.current = false
            setIsRunning(false)
        }
    }

    return { run, isRunning }
}
