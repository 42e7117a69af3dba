import type { BallHint, Calibration, Corners, Point, TimeRange } from '@/types'
import type { Unsubscribe } from './subscription'

export const TRACKER_ERROR_CODES = [
    'unreadableVideo',
    'unsupportedVideo',
    'decoderLost',
    'videoTooLong',
    'videoTooLarge',
    'invalidRequest',
    'writeFailed',
    'cancelled',
] as const
export type TrackerErrorCode = (typeof TRACKER_ERROR_CODES)[number]

export class TrackerError extends Error {
    readonly code: TrackerErrorCode

    constructor(code: TrackerErrorCode, message: string) {
        super(message)
        this.name = 'TrackerError'
        this.code = code
    }
}

export interface VideoInfo {
    /** The displayed size, after rotation. */
    widthPx: number
    heightPx: number
    durationMs: number
    /** From the median frame interval. */
    fps: number
    /** Epoch milliseconds, or null if the file states no recording time. */
    recordedAt: number | null
}

export interface CornerSuggestion {
    corners: Corners
    /** A luma thumbnail (0–255 a cell) that tells whether two videos show the same view. */
    viewSignature: number[]
}

export interface TrackingOptions extends TimeRange {
    /** The time of the frame on which the corners were set. */
    calibrationMs: number
    ballHint: BallHint | null
}

export interface TrackingProgress {
    processedFrameCount: number
    /** An estimate from the duration and the frame rate. */
    totalFrameCount: number
    tMs: number
    /** A provisional position in table coordinates. */
    ballPosition: Point | null
}

/** Paths are absolute file system paths. Every promise rejects with a `TrackerError`. */
export interface BallTracker {
    probeVideo(videoPath: string): Promise<VideoInfo>
    /** Writes the upright frame at `tMs` to `outputPath` as a JPEG. */
    extractFrame(videoPath: string, tMs: number, outputPath: string): Promise<void>
    suggestCorners(videoPath: string, tMs: number): Promise<CornerSuggestion>
    /**
     * Tracks the ball, one job at a time. The result holds seven 32-bit floats for each decoded
     * frame: tMs, x, y, imageX, imageY, confidence and tableActivity.
     */
    start(
        videoPath: string,
        calibration: Calibration,
        options: TrackingOptions,
    ): Promise<ArrayBuffer>
    pause(): void
    resume(): void
    /** Makes the running `start` reject with the code `cancelled`. */
    cancel(): void
    addProgressListener(listener: (progress: TrackingProgress) => void): Unsubscribe
}
