import type { JSX } from 'react'
import { Screen } from '@/components/molecules/Screen'
import { ScreenHeader } from '@/components/molecules/ScreenHeader'
import { CameraStage } from '@/components/organisms/capture/CameraStage'
import { CaptureBlockedState } from '@/components/organisms/capture/CaptureBlockedState'
import { RecordingDialogs } from '@/components/organisms/capture/RecordingDialogs'
import { VideoErrorDialog } from '@/components/organisms/VideoErrorDialog'
import { useCapture } from '@/hooks/capture/useCapture'
import { useImportVideo } from '@/hooks/useImportVideo'
import type { ScreenProps } from '@/navigation/routes'
import { DARK_THEME, ThemeContext } from '@/theme'
import { swapPlayers } from '@/utils/setupEditing'

export function CaptureScreen({ navigation, route }: ScreenProps<'Capture'>): JSX.Element {
    const { setup } = route.params
    const capture = useCapture(setup)
    const { importVideo, isImporting, error, dismissError } = useImportVideo()
    const sharedProps = { capture, isImporting, onImport: () => importVideo(setup) }

    return (
        <>
            {capture.viewfinderProps ? (
                <ThemeContext value={DARK_THEME}>
                    <CameraStage
                        {...sharedProps}
                        setup={setup}
                        onSwapSides={() => navigation.setParams({ setup: swapPlayers(setup) })}
                    />
                </ThemeContext>
            ) : (
                <Screen>
                    <ScreenHeader title="Film set" />
                    {capture.blocker && (
                        <CaptureBlockedState {...sharedProps} blocker={capture.blocker} />
                    )}
                </Screen>
            )}
            <RecordingDialogs recording={capture.recording} />
            <VideoErrorDialog error={error} onDismiss={dismissError} />
        </>
    )
}
