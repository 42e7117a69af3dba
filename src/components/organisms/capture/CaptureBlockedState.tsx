import { StackActions, useNavigation } from '@react-navigation/native'
import type { JSX } from 'react'
import { Button } from '@/components/atoms/Button'
import type { IconName } from '@/components/atoms/Icon'
import { EmptyState } from '@/components/molecules/EmptyState'
import type { Capture, CaptureBlocker } from '@/hooks/capture/useCapture'
import { useAction } from '@/hooks/useAction'
import { useServices } from '@/hooks/useServices'
import { formatBytes } from '@/utils/formatNumber'
import { MIN_FREE_BYTES_TO_START } from '@/utils/recordingStorage'

const CAMERA_PURPOSE =
    'Fivebar needs the camera to film your set and follow the ball. It records no sound, and the video stays on this phone.'

const EXPLANATIONS: Record<CaptureBlocker, { icon: IconName; title: string; message: string }> = {
    notAsked: { icon: 'camera-outline', title: 'Film with your camera', message: CAMERA_PURPOSE },
    denied: { icon: 'camera-off-outline', title: 'Camera access is off', message: CAMERA_PURPOSE },
    blocked: {
        icon: 'camera-off-outline',
        title: 'Camera access is off',
        message: `${CAMERA_PURPOSE} Allow the camera in your phone’s settings.`,
    },
    noCamera: {
        icon: 'camera-off-outline',
        title: 'No camera found',
        message: 'This device has no rear camera. Film with another one and import the video.',
    },
    cameraFailed: {
        icon: 'alert-circle-outline',
        title: 'The camera is not available',
        message: 'Another app may be using it. Close that app and try again.',
    },
    lowStorage: {
        icon: 'database-alert-outline',
        title: 'Not enough storage',
        message: `Filming needs ${formatBytes(MIN_FREE_BYTES_TO_START)} of free storage. Finish reviewing a set, which deletes its video, or free up space on your phone.`,
    },
}

export interface CaptureBlockedStateProps {
    blocker: CaptureBlocker
    capture: Capture
    isImporting: boolean
    onImport: () => void
}

/** Says why filming is not possible, and what to do about it. */
export function CaptureBlockedState({
    blocker,
    capture,
    isImporting,
    onImport,
}: CaptureBlockedStateProps): JSX.Element {
    const navigation = useNavigation()
    const { system } = useServices()
    const openSettings = useAction(() => system.openSettings())
    return (
        <EmptyState
            {...EXPLANATIONS[blocker]}
            iconTone={blocker === 'notAsked' ? 'accent' : 'warning'}
        >
            {blocker === 'notAsked' && (
                <Button label="Continue" onPress={capture.requestPermission} />
            )}
            {blocker === 'denied' && (
                <Button label="Allow camera" onPress={capture.requestPermission} />
            )}
            {(blocker === 'denied' || blocker === 'blocked') && (
                <Button
                    label="Open settings"
                    variant={blocker === 'blocked' ? 'filled' : 'outlined'}
                    onPress={openSettings.run}
                />
            )}
            {blocker === 'cameraFailed' && (
                <Button label="Try again" onPress={capture.restartCamera} />
            )}
            {blocker === 'lowStorage' ? (
                <Button
                    label="Go to your sets"
                    onPress={() =>
                        navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Sets' }))
                    }
                />
            ) : (
                <Button
                    label={isImporting ? 'Importing…' : 'Import video'}
                    variant={blocker === 'noCamera' ? 'filled' : 'text'}
                    isDisabled={isImporting}
                    onPress={onImport}
                />
            )}
        </EmptyState>
    )
}
