import { useRef, useState } from 'react'
import { useAction } from '@/hooks/useAction'
import { useMessage } from '@/hooks/useMessage'
import { useServices } from '@/hooks/useServices'
import { createVideoFileName, getVideoPath } from '@/services/data/recordings/filePaths'
import { MAX_VIDEO_DURATION_MS } from '@/services/data/recordings/validateVideo'
import type { CameraRecorder } from '@/services/device/camera'
import { useCreateSetMutation, useDeleteOrphanedVideoMutation } from '@/store'
import type { GameSet, SetSetup } from '@/types'

/** A minute under the longest video that can be analyzed, since a stop takes a moment. */
const MAX_RECORDING_MS = MAX_VIDEO_DURATION_MS - 60_000

export type StopReason = 'user' | 'lowStorage' | 'interruption' | 'maxDuration'

export interface RecordedVideo {
    fileName: string
    stopReason: StopReason
}

export type RecordingState =
    | { phase: 'idle' }
    | { phase: 'recording'; startedAt: number }
    | { phase: 'saving' }
    | { phase: 'saved'; video: RecordedVideo; set: GameSet }
    | { phase: 'saveFailed'; video: RecordedVideo; error: unknown }

export interface RecordingSession {
    state: RecordingState
    start: (recorder: CameraRecorder) => void
    stop: (reason: StopReason) => void
    saveVideo: (video: RecordedVideo) => Promise<void>
    reset: () => void
}

/** Records a video and makes a set of it, however the recording ends. */
export function useRecording(
    setup: SetSetup,
    waitForForeground: () => Promise<void>,
): RecordingSession {
    const { files } = useServices()
    const showMessage = useMessage()
    const [createSet] = useCreateSetMutation()
    const [deleteVideo] = useDeleteOrphanedVideoMutation()
    const [state, setState] = useState<RecordingState>({ phase: 'idle' })
    const activeRecording = useRef<{ recorder: CameraRecorder; stopReason?: StopReason }>(null)

    const stop = useAction(async (reason: StopReason) => {
        if (activeRecording.current === null) return
        activeRecording.current.stopReason ??= reason
        await activeRecording.current.recorder.stopRecording()
    })

    async function saveVideo(video: RecordedVideo): Promise<void> {
        setState({ phase: 'saving' })
        // Saving reads the video, and iOS decodes nothing in the background.
        await waitForForeground()
        const { data: set, error } = await createSet({ setup, fileName: video.fileName })
        setState(set ? { phase: 'saved', video, set } : { phase: 'saveFailed', video, error })
    }

    async function recordVideo(recorder: CameraRecorder, fileName: string): Promise<StopReason> {
        activeRecording.current = { recorder }
        const timeoutId = setTimeout(() => stop.run('maxDuration'), MAX_RECORDING_MS)
        try {
            const { wasInterrupted } = await recorder.recordVideo(getVideoPath(files, fileName))
            return wasInterrupted ? 'interruption' : (activeRecording.current.stopReason ?? 'user')
        } finally {
            clearTimeout(timeoutId)
            activeRecording.current = null
        }
    }

    function start(recorder: CameraRecorder): void {
        const fileName = createVideoFileName()
        setState({ phase: 'recording', startedAt: Date.now() })
        recordVideo(recorder, fileName).then(
            stopReason => saveVideo({ fileName, stopReason }),
            () => {
                setState({ phase: 'idle' })
                showMessage('Filming could not start. Check your free storage and try again.')
                // The camera may have left an empty file.
                void deleteVideo(fileName)
            },
        )
    }

    return { state, start, stop: stop.run, saveVideo, reset: () => setState({ phase: 'idle' }) }
}
