import { AppError } from '@/services/appError'
import type { VideoInfo } from '@/services/device/ballTracker'

export const MIN_VIDEO_DURATION_MS = 20_000
export const MAX_VIDEO_DURATION_MS = 2 * 60 * 60_000
/** The rule is 30 fps, and phones record it as 29.97. */
const MIN_VIDEO_FPS = 29
/** DCI 4K, in either orientation. */
const MAX_VIDEO_PIXEL_COUNT = 4096 * 2304

export function validateVideo({ durationMs, fps, widthPx, heightPx }: VideoInfo): void {
    if (durationMs < MIN_VIDEO_DURATION_MS) {
        throw new AppError('videoTooShort', `durationMs=${durationMs} < ${MIN_VIDEO_DURATION_MS}`)
    }
    if (durationMs > MAX_VIDEO_DURATION_MS) {
        throw new AppError('videoTooLong', `durationMs=${durationMs} > ${MAX_VIDEO_DURATION_MS}`)
    }
    if (fps < MIN_VIDEO_FPS) {
        throw new AppError('frameRateTooLow', `fps=${fps} < ${MIN_VIDEO_FPS}`)
    }
    if (widthPx * heightPx > MAX_VIDEO_PIXEL_COUNT) {
        throw new AppError('videoTooLarge', `${widthPx}x${heightPx} > ${MAX_VIDEO_PIXEL_COUNT} px`)
    }
}
