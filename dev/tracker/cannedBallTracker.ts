import type { Track } from '@/analysis'
import {
    type BallTracker,
    type CornerSuggestion,
    TrackerError,
    type TrackingOptions,
    type TrackingProgress,
    type VideoInfo,
} from '@/services/device/ballTracker'
import type { Unsubscribe } from '@/services/device/subscription'
import type { Calibration } from '@/types'
import {
    createSampleTrack,
    SAMPLE_CORNERS,
    SAMPLE_DURATION_MS,
    SAMPLE_FPS,
} from '../sample/sampleTrack'

const PROGRESS_STEP_COUNT = 4

/**
 * A `BallTracker` for Jest that replays `track`, by default the sample video's. It uses no timer.
 * Inject a failure with `jest.spyOn(tracker, method)`.
 */
export class CannedBallTracker implements BallTracker {
    track: Track = createSampleTrack()
    videoInfo: VideoInfo = {
        widthPx: 1280,
        heightPx: 720,
        durationMs: SAMPLE_DURATION_MS,
        fps: SAMPLE_FPS,
        recordedAt: null,
    }
    suggestion: CornerSuggestion = { corners: SAMPLE_CORNERS, viewSignature: [20, 200, 90, 140] }
    isPaused = false
    private isRunning = false
    private isCancelled = false
    private isHeld = false
    private wakeJob: (() => void) | null = null
    private readonly listeners = new Set<(progress: TrackingProgress) => void>()

    /** `onFrameExtracted` lets a fake file store create the file at `outputPath`. */
    constructor(private readonly onFrameExtracted?: (outputPath: string) => void) {}

    /** Makes a job wait after its next progress event (at first 25%) until `release`. */
    hold(): void {
        this.isHeld = true
    }

    release(): void {
        this.isHeld = false
        this.wakeJob?.()
    }

    async probeVideo(_videoPath: string): Promise<VideoInfo> {
        return this.videoInfo
    }

    async extractFrame(_videoPath: string, _tMs: number, outputPath: string): Promise<void> {
        this.onFrameExtracted?.(outputPath)
    }

    async suggestCorners(_videoPath: string, _tMs: number): Promise<CornerSuggestion> {
        return this.suggestion
    }

    async start(
        _videoPath: string,
        _calibration: Calibration,
        options: TrackingOptions,
    ): Promise<ArrayBuffer> {
        if (this.isRunning) {
            throw new TrackerError('invalidRequest', 'a tracking job is already running')
        }
        this.isRunning = true
        this.isPaused = false
        this.isCancelled = false
        const track = this.track.slice(options)
        try {
            for (let step = 1; step <= PROGRESS_STEP_COUNT; step++) {
                await Promise.resolve()
                this.emitProgress(track, Math.ceil((track.frameCount * step) / PROGRESS_STEP_COUNT))
                await this.waitUntilRunnable()
            }
            return track.toBuffer()
        } finally {
            this.isRunning = false
        }
    }

    pause(): void {
        this.isPaused = true
    }

    resume(): void {
        this.isPaused = false
        this.wakeJob?.()
    }

    cancel(): void {
        this.isCancelled = true
        this.wakeJob?.()
    }

    addProgressListener(listener: (progress: TrackingProgress) => void): Unsubscribe {
        this.listeners.add(listener)
        return () => this.listeners.delete(listener)
    }

    private emitProgress(track: Track, processedFrameCount: number): void {
        if (processedFrameCount === 0) {
            return
        }
        const { tMs, x, y, confidence } = track.getFrame(processedFrameCount - 1)
        const ballPosition = confidence > 0 ? { x, y } : null
        this.listeners.forEach(listener =>
            listener({ processedFrameCount, totalFrameCount: track.frameCount, tMs, ballPosition }),
        )
    }

    private async waitUntilRunnable(): Promise<void> {
        while (!this.isCancelled && (this.isPaused || this.isHeld)) {
            await new Promise<void>(resolve => {
                this.wakeJob = resolve
            })
        }
        if (this.isCancelled) {
            throw new TrackerError('cancelled', 'the tracking job was cancelled')
        }
    }
}
