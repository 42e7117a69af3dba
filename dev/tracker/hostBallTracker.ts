import {
    type BallTracker,
    type CornerSuggestion,
    TrackerError,
    type TrackingOptions,
    type TrackingProgress,
    type VideoInfo,
} from '@/services/device/ballTracker'
import type { Calibration } from '@/types'
import { buildHostTracker } from './buildHostTracker'
import { spawnTracker, type TrackerProcess } from './trackerProcess'

interface ProbeResult extends Omit<VideoInfo, 'recordedAt'> {
    creationTime: string
}

function formatTrackArguments(
    { cameraPosition, corners }: Calibration,
    { calibrationMs, startMs, endMs, ballHint }: TrackingOptions,
): (string | number)[] {
    return [
        cameraPosition,
        ...corners.flatMap(corner => [corner.x, corner.y]),
        calibrationMs,
        startMs,
        endMs,
        ...(ballHint ? [ballHint.x, ballHint.y, ballHint.tMs] : []),
    ]
}

/** The phone's tracker core in a child process. Builds it first, and throws if that fails. */
export function createHostBallTracker(): BallTracker {
    const executablePath = buildHostTracker()
    const listeners = new Set<(progress: TrackingProgress) => void>()
    let job: TrackerProcess | null = null

    async function runCommand<Result>(...commandArguments: (string | number)[]): Promise<Result> {
        const { result } = await spawnTracker(executablePath, commandArguments).output
        return result as Result
    }

    return {
        async probeVideo(videoPath) {
            const { creationTime, ...info } = await runCommand<ProbeResult>('probe', videoPath)
            const recordedAt = Date.parse(creationTime)
            return { ...info, recordedAt: recordedAt > 0 ? recordedAt : null }
        },
        extractFrame: (videoPath, tMs, outputPath) =>
            runCommand<void>('extract-frame', videoPath, tMs, outputPath),
        suggestCorners: (videoPath, tMs) =>
            runCommand<CornerSuggestion>('suggest-corners', videoPath, tMs),
        async start(videoPath, calibration, options) {
            if (job) {
                throw new TrackerError('invalidRequest', 'a tracking job is already running')
            }
            job = spawnTracker(
                executablePath,
                ['track', videoPath, ...formatTrackArguments(calibration, options)],
                progress => listeners.forEach(listener => listener(progress)),
            )
            try {
                return (await job.output).stdout
            } finally {
                job = null
            }
        },
        pause: () => job?.pause(),
        resume: () => job?.resume(),
        cancel: () => job?.cancel(),
        addProgressListener(listener) {
            listeners.add(listener)
            return () => listeners.delete(listener)
        },
    }
}
