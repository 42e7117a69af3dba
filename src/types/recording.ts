/** A video file in app storage. It is deleted when its last set is done or deleted. */
export interface Recording {
    id: string
    /** Relative to the video directory, because iOS moves the app container on update. */
    fileName: string
    durationMs: number
    fps: number
    /** The displayed size, after rotation. */
    widthPx: number
    heightPx: number
    /** One part of the split video is done, and no longer refers to it. */
    hasDoneSet: boolean
}
