import type { ComponentType, Ref } from 'react'

/** `denied` can be asked again; `blocked` changes only in the system settings. */
export type CameraPermission = 'notAsked' | 'granted' | 'denied' | 'blocked'

export interface RecordingResult {
    /** The system ended the recording, as on an incoming call. The file is playable. */
    wasInterrupted: boolean
}

export interface CameraRecorder {
    /** Records into `filePath` and resolves when the file is complete. */
    recordVideo(filePath: string): Promise<RecordingResult>
    stopRecording(): Promise<void>
    /** Fixes focus and exposure at their present values, where the camera allows it. */
    lockFocusAndExposure(): Promise<void>
}

export interface ViewfinderProps {
    ref: Ref<CameraRecorder>
    isActive: boolean
    onReady: (fps: number | null) => void
    onError: (reason: 'noCamera' | 'cameraFailed') => void
}

export interface CameraService {
    getPermission(): Promise<CameraPermission>
    requestPermission(): Promise<CameraPermission>
    /** Fills its parent and shows the whole frame. */
    Viewfinder: ComponentType<ViewfinderProps>
}
