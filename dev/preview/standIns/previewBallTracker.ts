import {
    type BallTracker,
    TrackerError,
    type TrackingProgress,
} from '@/services/device/ballTracker'
import type { TrackingCommand, TrackingMessage } from '../protocol'
import { callServer, createServerError, postArguments } from '../serverClient'

async function* readMessages(response: Response): AsyncGenerator<TrackingMessage> {
    const reader = response.body!.pipeThrough(new TextDecoderStream()).getReader()
    let partialLine = ''
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
        const lines = (partialLine + chunk.value).split('\n')
        partialLine = lines.pop() ?? ''
        yield* lines.map(line => JSON.parse(line))
    }
}

function decodeBase64(text: string): ArrayBuffer {
    return Uint8Array.from(atob(text), character => character.charCodeAt(0)).buffer
}

/** The real tracker core, which the preview server runs on the host. */
export function createPreviewBallTracker(): BallTracker {
    const listeners = new Set<(progress: TrackingProgress) => void>()
    let runningJobId: string | null = null

    // A lock for each job makes its start and its commands reach the server in order.
    function sendCommand(command: TrackingCommand): void {
        const jobId = runningJobId
        if (jobId) {
            navigator.locks.request(jobId, () => callServer('controlTracking', jobId, command))
        }
    }

    async function receiveTrack(response: Response): Promise<ArrayBuffer> {
        for await (const message of readMessages(response)) {
            if ('trackBase64' in message) {
                return decodeBase64(message.trackBase64)
            }
            if ('failure' in message) {
                throw createServerError(message.failure)
            }
            listeners.forEach(listener => listener(message.progress))
        }
        throw new TrackerError('decoderLost', 'the tracking response ended without a track')
    }

    return {
        probeVideo: videoPath => callServer('probeVideo', videoPath),
        extractFrame: (videoPath, tMs, outputPath) =>
            callServer('extractFrame', videoPath, tMs, outputPath),
        suggestCorners: (videoPath, tMs) => callServer('suggestCorners', videoPath, tMs),
        async start(videoPath, calibration, options) {
            if (runningJobId) {
                throw new TrackerError('invalidRequest', `job ${runningJobId} is still running`)
            }
            const jobId = crypto.randomUUID()
            runningJobId = jobId
            try {
                const response = await navigator.locks.request(jobId, () =>
                    postArguments('startTracking', [jobId, videoPath, calibration, options]),
                )
                return await receiveTrack(response)
            } finally {
                runningJobId = null
            }
        },
        pause: () => sendCommand('pause'),
        resume: () => sendCommand('resume'),
        cancel: () => sendCommand('cancel'),
        addProgressListener(listener) {
            listeners.add(listener)
            return () => listeners.delete(listener)
        },
    }
}
