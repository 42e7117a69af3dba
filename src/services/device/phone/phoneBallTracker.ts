import { NativeBallTracker } from 'fivebar-ball-tracker'
import { type BallTracker, TRACKER_ERROR_CODES, TrackerError } from '@/services/device/ballTracker'
import type { Corners } from '@/types'

/** The native module rejects with the message "<error code>: <detail>". */
function throwTrackerError({ message }: Error): never {
    const code = TRACKER_ERROR_CODES.find(candidate => message.startsWith(`${candidate}:`))
    throw new TrackerError(code ?? 'unreadableVideo', message)
}

export const phoneBallTracker: BallTracker = {
    async probeVideo(videoPath) {
        const { creationTime, ...info } =
            await NativeBallTracker.probeVideo(videoPath).catch(throwTrackerError)
        const recordedAt = Date.parse(creationTime)
        // A file without a recording time may state the epoch of 1904 or 1970 instead.
        return { ...info, recordedAt: recordedAt > 0 ? recordedAt : null }
    },
    extractFrame: (videoPath, tMs, outputPath) =>
        NativeBallTracker.extractFrame(videoPath, tMs, outputPath).catch(throwTrackerError),
    async suggestCorners(videoPath, tMs) {
        const suggestion = await NativeBallTracker.suggestCorners(videoPath, tMs).catch(
            throwTrackerError,
        )
        return { ...suggestion, corners: suggestion.corners as Corners }
    },
    start: (videoPath, { corners, cameraPosition }, options) =>
        NativeBallTracker.start(videoPath, {
            ...options,
            corners,
            isBehindGoal: cameraPosition === 'behindGoal',
        }).catch(throwTrackerError),
    pause: () => NativeBallTracker.pause(),
    resume: () => NativeBallTracker.resume(),
    cancel: () => NativeBallTracker.cancel(),
    addProgressListener(listener) {
        const subscription = NativeBallTracker.onProgress(listener)
        return () => subscription.remove()
    },
}
