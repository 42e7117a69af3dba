import { useIsFocused, useNavigation } from '@react-navigation/native'
import type { JSX } from 'react'
import type { RecordingSession } from '@/hooks/capture/useRecording'
import { removeSetupForm, replaceSetupWithCalibration } from '@/navigation/setupActions'
import { RecordingErrorDialog } from './RecordingErrorDialog'
import { RecordingLeaveGuard } from './RecordingLeaveGuard'
import { RecordingSavedDialog } from './RecordingSavedDialog'

export interface RecordingDialogsProps {
    recording: RecordingSession
}

/** The dialog of the recording's phase. It hides while the guide covers the screen. */
export function RecordingDialogs({ recording }: RecordingDialogsProps): JSX.Element | null {
    const navigation = useNavigation()
    const isFocused = useIsFocused()
    if (!isFocused) return null

    function prepareNextSet(): void {
        navigation.dispatch(removeSetupForm)
        recording.reset()
    }

    const { state } = recording
    switch (state.phase) {
        case 'recording':
            return <RecordingLeaveGuard onStop={() => recording.stop('user')} />
        case 'saved':
            return (
                <RecordingSavedDialog
                    durationMs={state.set.endMs}
                    stopReason={state.video.stopReason}
                    onCalibrate={() =>
                        navigation.dispatch(replaceSetupWithCalibration(state.set.id))
                    }
                    onFilmNext={prepareNextSet}
                />
            )
        case 'saveFailed':
            return (
                <RecordingErrorDialog
                    error={state.error}
                    fileName={state.video.fileName}
                    onRetry={() => recording.saveVideo(state.video)}
                    onDismiss={recording.reset}
                />
            )
        default:
            return null
    }
}
