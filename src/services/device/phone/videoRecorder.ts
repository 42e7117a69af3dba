import type { CameraVideoOutput, Recorder } from 'react-native-vision-camera'
import type { CameraRecorder, RecordingResult } from '@/services/device/camera'

export type VideoRecorder = Pick<CameraRecorder, 'recordVideo' | 'stopRecording'>

interface ActiveRecording {
    isStopRequested: boolean
    /** Null until the camera writes the file. */
    recorder: Recorder | null
}

/** Wraps vision-camera's single-use, callback-based recorders. */
export function createVideoRecorder(output: CameraVideoOutput): VideoRecorder {
    let activeRecording: ActiveRecording | null = null

    async function stopRecording(): Promise<void> {
        if (activeRecording === null) {
            return
        }
        activeRecording.isStopRequested = true
        if (activeRecording.recorder?.isRecording) {
            await activeRecording.recorder.stopRecording()
        }
    }

    async function recordVideo(filePath: string): Promise<RecordingResult> {
        const recording: ActiveRecording = { isStopRequested: false, recorder: null }
        activeRecording = recording
        const recorder = await output.createRecorder({ filePath })

        return new Promise((resolve, reject) => {
            recorder
                .startRecording(
                    // Android reports an interruption as an ordinary stop.
                    () => resolve({ wasInterrupted: !recording.isStopRequested }),
                    // iOS reports it as an error, and completes the file all the same.
                    () => resolve({ wasInterrupted: true }),
                )
                .then(() => {
                    recording.recorder = recorder
                    return recording.isStopRequested ? stopRecording() : undefined
                })
                .catch(reject)
        })
    }

    return { recordVideo, stopRecording }
}
