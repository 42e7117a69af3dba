import { type JSX, useState } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import type { Capture } from '@/hooks/capture/useCapture'
import { useInputLock } from '@/hooks/useInputLock'
import { CaptureTool } from './CaptureTool'
import { RecordButton } from './RecordButton'

/** The short countdown lets the mount settle; the long one leaves time to put the phone in it. */
const SHORT_COUNTDOWN_SECONDS = 3
const LONG_COUNTDOWN_SECONDS = 10

export interface CaptureControlsProps {
    capture: Capture
    /** No countdown, recording or import runs. */
    isIdle: boolean
    onImport: () => void
    style: ViewProps['style']
}

export function CaptureControls({
    capture: { camera, countdown, recording },
    isIdle,
    onImport,
    style,
}: CaptureControlsProps): JSX.Element {
    const [isCountdownLong, setIsCountdownLong] = useState(false)
    const inputLock = useInputLock()
    const countdownSeconds = isCountdownLong ? LONG_COUNTDOWN_SECONDS : SHORT_COUNTDOWN_SECONDS
    const isRecording = recording.state.phase === 'recording'
    const isRunning = isRecording || countdown.secondsLeft !== null

    function startCountdown(): void {
        inputLock.lock()
        countdown.start(countdownSeconds)
    }

    function getMainAction(): { label: string; onPress: () => void } {
        if (isRecording) return { label: 'Stop', onPress: () => recording.stop('user') }
        if (isRunning) return { label: 'Cancel countdown', onPress: countdown.cancel }
        return { label: 'Record', onPress: startCountdown }
    }

    return (
        <View style={[style, inputLock.isLocked && styles.locked]}>
            <CaptureTool
                icon="timer-outline"
                caption={`${countdownSeconds} s`}
                label={`Countdown, ${countdownSeconds} seconds`}
                isHidden={!isIdle}
                onPress={() => setIsCountdownLong(!isCountdownLong)}
            />
            <RecordButton
                {...getMainAction()}
                isRunning={isRunning}
                isDisabled={!isRunning && !(isIdle && camera.status === 'ready')}
            />
            <CaptureTool
                icon="tray-arrow-down"
                caption="Import"
                label="Import video"
                isHidden={!isIdle}
                onPress={onImport}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    locked: { pointerEvents: 'none' },
})
