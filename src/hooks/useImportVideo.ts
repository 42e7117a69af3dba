import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { replaceSetupWithCalibration } from '@/navigation/setupActions'
import { useImportVideoMutation } from '@/store'
import type { SetSetup } from '@/types'
import { useAction } from './useAction'

export interface VideoImport {
    importVideo: (setup: SetSetup) => void
    isImporting: boolean
    /** Show it with `VideoErrorDialog`. */
    error: unknown
    dismissError: () => void
}

/** Opens the picker, creates the set and opens its calibration. */
export function useImportVideo(): VideoImport {
    const navigation = useNavigation()
    const [importVideo] = useImportVideoMutation()
    const [error, setError] = useState<unknown>(null)
    const action = useAction(async (setup: SetSetup) => {
        const set = await importVideo(setup).unwrap()
        // A long copy lets the user move on, perhaps to filming, which must not be interrupted.
        if (set && navigation.isFocused()) navigation.dispatch(replaceSetupWithCalibration(set.id))
    }, setError)
    return {
        importVideo: action.run,
        isImporting: action.isRunning,
        error,
        dismissError: () => setError(null),
    }
}
