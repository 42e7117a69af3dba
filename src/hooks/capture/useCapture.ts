import { useIsFocused } from '@react-navigation/native'
import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { useServices } from '@/hooks/useServices'
import type { CameraPermission, CameraRecorder, ViewfinderProps } from '@/services/device/camera'
import type { SetSetup } from '@/types'
import { MIN_FREE_BYTES_TO_CONTINUE, MIN_FREE_BYTES_TO_START } from '@/utils/recordingStorage'
import { useCameraPermission } from './useCameraPermission'
import { type Countdown, useCountdown } from './useCountdown'
import { useForeground } from './useForeground'
import { useFreeBytes } from './useFreeBytes'
import { type RecordingSession, type StopReason, useRecording } from './useRecording'

/** Metering takes about a second, and the first frame, used for calibration, must be sharp. */
const FOCUS_LOCK_SECONDS_LEFT = 1

type CameraError = Parameters<ViewfinderProps['onError']>[0]
type CameraState =
    | { status: 'starting' }
    | { status: 'ready'; fps: number | null }
    | { status: 'failed'; error: CameraError }

/** Why a recording cannot start. */
export type CaptureBlocker = Exclude<CameraPermission, 'granted'> | CameraError | 'lowStorage'

export interface Capture {
    /** Null while a recording runs or is being saved. */
    blocker: CaptureBlocker | null
    /** Null while the camera is not shown. */
    viewfinderProps: ViewfinderProps | null
    camera: CameraState
    freeBytes: number | null
    countdown: Countdown
    recording: RecordingSession
    requestPermission: () => void
    restartCamera: () => void
}

function findBlocker(
    permission: CameraPermission | null,
    camera: CameraState,
    freeBytes: number | null,
): CaptureBlocker | null {
    if (permission !== 'granted') return permission
    if (camera.status === 'failed') return camera.error
    return freeBytes !== null && freeBytes < MIN_FREE_BYTES_TO_START ? 'lowStorage' : null
}

function findStopReason(isCameraUsable: boolean, freeBytes: number | null): StopReason | null {
    if (!isCameraUsable) return 'interruption'
    return freeBytes !== null && freeBytes < MIN_FREE_BYTES_TO_CONTINUE ? 'lowStorage' : null
}

/** Everything between opening the camera and a saved set. */
export function useCapture(setup: SetSetup): Capture {
    const { system } = useServices()
    const { isForeground, waitForForeground } = useForeground()
    const isVisible = useIsFocused() && isForeground
    const { permission, requestPermission } = useCameraPermission(isForeground)
    const freeBytes = useFreeBytes(isVisible)
    const recording = useRecording(setup, waitForForeground)
    const recorderRef = useRef<CameraRecorder>(null)
    const [camera, setCamera] = useState<CameraState>({ status: 'starting' })

    const isRecording = recording.state.phase === 'recording'
    const isBusy = isRecording || recording.state.phase === 'saving'
    const blocker = isBusy ? null : findBlocker(permission, camera, freeBytes)

    const countdown = useCountdown(isVisible && blocker === null, secondsLeft => {
        const recorder = recorderRef.current
        if (secondsLeft === FOCUS_LOCK_SECONDS_LEFT) void recorder?.lockFocusAndExposure()
        if (secondsLeft === 0 && recorder) recording.start(recorder)
    })

    const stopReason = findStopReason(isVisible && camera.status !== 'failed', freeBytes)
    const stopRecording = useEffectEvent(recording.stop)
    useEffect(() => {
        if (isRecording && stopReason !== null) stopRecording(stopReason)
    }, [isRecording, stopReason])

    const isCameraShown = permission === 'granted' && blocker === null
    // The session outlasts the recording, so that the camera completes the file.
    const isActive = isCameraShown && (isVisible || isRecording)
    useEffect(() => {
        if (!isActive) return undefined
        system.setKeepAwake(true)
        return () => system.setKeepAwake(false)
    }, [system, isActive])

    const viewfinderProps: ViewfinderProps = {
        ref: recorderRef,
        isActive,
        onReady: fps => setCamera({ status: 'ready', fps }),
        onError: error => setCamera({ status: 'failed', error }),
    }
    return {
        blocker,
        viewfinderProps: isCameraShown ? viewfinderProps : null,
        camera,
        freeBytes,
        countdown,
        recording,
        requestPermission,
        restartCamera: () => setCamera({ status: 'starting' }),
    }
}
