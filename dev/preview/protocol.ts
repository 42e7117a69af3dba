import type { TrackerErrorCode, TrackingProgress } from '@/services/device/ballTracker'

/** The body of a failed response. */
export interface ServerFailure {
    message: string
    trackerCode?: TrackerErrorCode
}

/** One line of the response to `startTracking`. The last line is a track or a failure. */
export type TrackingMessage =
    { progress: TrackingProgress } | { trackBase64: string } | { failure: ServerFailure }

export type TrackingCommand = 'pause' | 'resume' | 'cancel'
