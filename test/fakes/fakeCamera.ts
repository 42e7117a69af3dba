import { useEffect, useEffectEvent, useImperativeHandle } from 'react'
import type {
    CameraPermission,
    CameraRecorder,
    CameraService,
    RecordingResult,
    ViewfinderProps,
} from '@/services/device/camera'
import type { FakeFileStore } from './fakeFileStore'

export interface FakeCamera extends CameraService {
    permission: CameraPermission
    /** The permission that the next request yields. */
    requestResult: CameraPermission
    hasCamera: boolean
    /** Ends the recording as an incoming call would. */
    interruptRecording(): void
}

export function createFakeCamera(files: FakeFileStore): FakeCamera {
    let finishRecording: ((result: RecordingResult) => void) | undefined

    const recorder: CameraRecorder = {
        recordVideo(filePath) {
            files.addFile(filePath)
            return new Promise(resolve => {
                finishRecording = resolve
            })
        },
        stopRecording: async () => finishRecording?.({ wasInterrupted: false }),
        lockFocusAndExposure: async () => {},
    }

    function Viewfinder({ ref, onReady, onError }: ViewfinderProps): null {
        useImperativeHandle(ref, () => recorder, [])
        const reportState = useEffectEvent(() =>
            camera.hasCamera ? onReady(60) : onError('noCamera'),
        )
        useEffect(() => reportState(), [])
        return null
    }

    const camera: FakeCamera = {
        permission: 'granted',
        requestResult: 'granted',
        hasCamera: true,
        Viewfinder,
        getPermission: async () => camera.permission,
        async requestPermission() {
            camera.permission = camera.requestResult
            return camera.permission
        },
        interruptRecording: () => finishRecording?.({ wasInterrupted: true }),
    }
    return camera
}
