import type { ComponentType, Ref } from 'react'

/** Keeps a fast ball distinct at 1080p and 60 fps, at 120 MB a minute. */
export const RECORDING_BITS_PER_SECOND = 16_000_000

/** `denied` can be asked again; `blocked` changes only in the system settings. */
export type CameraPermission = 'notAsked' | 'granted' | 'denied' | 'blocked'

export interface RecordingResult {
    /** The system ended the recording, as on an incoming call. The file holds what was filmed. */
    wasInterrupted: boolean
}

export interface CameraRecorder {
    /** Records into `filePath` and resolves when the file is complete. */
    recordVideo(filePath: string): Promise<RecordingResult>
    /** Does nothing if no recording runs. */
    stopRecording(): Promise<void>
    /** Meters the frame's center and fixes focus and exposure, where the camera allows it. */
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
