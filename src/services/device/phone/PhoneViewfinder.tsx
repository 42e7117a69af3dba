import { type ReactElement, useImperativeHandle, useMemo, useRef, useState } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'
import {
    Camera,
    type CameraRef,
    CommonResolutions,
    type Constraint,
    getDefaultCameraDevice,
    type OrientationSource,
    useVideoOutput,
    VisionCamera,
} from 'react-native-vision-camera'
import { RECORDING_BITS_PER_SECOND, type ViewfinderProps } from '@/services/device/camera'
import { createVideoRecorder } from './videoRecorder'

/** In order of priority. Stabilization would crop the frame and move it against the table. */
const CONSTRAINTS: Constraint[] = [{ fps: 60 }, { videoStabilizationMode: 'off' }]

/**
 * The sensors give no orientation for a phone that lies flat, so the video takes the screen's once
 * that is landscape. Not before: on iOS, `interface` misses a rotation that the app itself requests.
 * `custom` freezes the orientation for the length of a recording.
 */
function getOrientationSource(
    isRecording: boolean,
    isLandscape: boolean,
): OrientationSource | 'custom' {
    if (isRecording) return 'custom'
    return isLandscape ? 'interface' : 'device'
}

async function lockFocusAndExposure(camera: CameraRef | null): Promise<void> {
    try {
        await camera?.controller?.focusTo(VisionCamera.createNormalizedMeteringPoint(0.5, 0.5), {
            adaptiveness: 'locked',
            autoResetAfter: null,
        })
    } catch (error) {
        // A camera may have no metering or never settle. It can still record.
        console.warn('Focus and exposure stay automatic.', error)
    }
}

export function PhoneViewfinder({
    ref,
    isActive,
    onReady,
    onError,
}: ViewfinderProps): ReactElement {
    const { width, height } = useWindowDimensions()
    const cameraRef = useRef<CameraRef>(null)
    const selectedFps = useRef<number | null>(null)
    const [isRecording, setIsRecording] = useState(false)
    const output = useVideoOutput({
        targetResolution: CommonResolutions.FHD_16_9,
        targetBitRate: RECORDING_BITS_PER_SECOND,
        enableAudio: false,
        fileType: 'mp4',
    })
    const recorder = useMemo(() => createVideoRecorder(output), [output])

    useImperativeHandle(
        ref,
        () => ({
            recordVideo(filePath) {
                setIsRecording(true)
                return recorder.recordVideo(filePath).finally(() => setIsRecording(false))
            },
            stopRecording: recorder.stopRecording,
            lockFocusAndExposure: () => lockFocusAndExposure(cameraRef.current),
        }),
        [recorder],
    )

    function reportError(): void {
        getDefaultCameraDevice('back').then(
            device => onError(device === undefined ? 'noCamera' : 'cameraFailed'),
            () => onError('cameraFailed'),
        )
    }

    return (
        <Camera
            ref={cameraRef}
            style={StyleSheet.absoluteFill}
            device="back"
            isActive={isActive}
            outputs={[output]}
            // Without the bias the preview's size comes first, which selects 4K on a large screen.
            constraints={[...CONSTRAINTS, { resolutionBias: output }]}
            resizeMode="contain"
            orientationSource={getOrientationSource(isRecording, width > height)}
            onSessionConfigSelected={config => {
                selectedFps.current = config.selectedFPS ?? null
            }}
            onStarted={() => onReady(selectedFps.current)}
            onError={reportError}
        />
    )
}
