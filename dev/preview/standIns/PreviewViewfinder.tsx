import { type ReactNode, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react'
import type { RecordingResult, ViewfinderProps } from '@/services/device/camera'
import sampleVideoUrl from '../../sample/sample-set.mp4?url'
import { callServer } from '../serverClient'
import { useDeviceSettings } from '../useDeviceSettings'
import { assertWritable } from './assertWritable'

const SAMPLE_FPS = 60

/** Plays the sample video. A recording of any length yields the whole sample. */
export function PreviewViewfinder({ ref, isActive, onReady, onError }: ViewfinderProps): ReactNode {
    const { hasCamera, isForeground } = useDeviceSettings()
    const finishRecording = useRef<(result: RecordingResult) => void>(null)

    useImperativeHandle(
        ref,
        () => ({
            async recordVideo(filePath) {
                assertWritable('files')
                const recording = new Promise<RecordingResult>(resolve => {
                    finishRecording.current = resolve
                })
                await callServer('copySampleVideo', filePath)
                return recording
            },
            stopRecording: async () => finishRecording.current?.({ wasInterrupted: false }),
            lockFocusAndExposure: async () => {},
        }),
        [],
    )

    // The system ends a recording whenever the camera session stops.
    useEffect(
        () => () => finishRecording.current?.({ wasInterrupted: true }),
        [isActive, isForeground, hasCamera],
    )

    const reportMissingCamera = useEffectEvent(() => onError('noCamera'))
    useEffect(() => {
        if (!hasCamera) {
            reportMissingCamera()
        }
    }, [hasCamera])

    if (!hasCamera || !isActive) {
        return null
    }
    return (
        <video
            className="fill-parent"
            src={sampleVideoUrl}
            autoPlay
            loop
            muted
            playsInline
            onLoadedData={() => onReady(SAMPLE_FPS)}
            onError={() => onError('cameraFailed')}
        />
    )
}
