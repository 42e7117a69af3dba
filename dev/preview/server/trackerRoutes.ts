import express, { type Router } from 'express'
import type { BallTracker } from '@/services/device/ballTracker'
import { createHostBallTracker } from '../../tracker/hostBallTracker'
import type { TrackingCommand, TrackingMessage } from '../protocol'
import { addProcedure, createDeviceRouter, getStorage } from './deviceRouter'
import { describeFailure } from './failures'

export function createTrackerRoutes(): Router {
    const router = createDeviceRouter()
    const trackersByJobId = new Map<string, BallTracker>()

    addProcedure(router, 'probeVideo', (storage, videoPath: string) =>
        createHostBallTracker().probeVideo(storage.resolvePath(videoPath)),
    )
    addProcedure(router, 'suggestCorners', (storage, videoPath: string, tMs: number) =>
        createHostBallTracker().suggestCorners(storage.resolvePath(videoPath), tMs),
    )
    addProcedure(
        router,
        'extractFrame',
        (storage, videoPath: string, tMs: number, outputPath: string) =>
            createHostBallTracker().extractFrame(
                storage.resolvePath(videoPath),
                tMs,
                storage.resolvePath(outputPath),
            ),
    )
    addProcedure(router, 'controlTracking', (_storage, jobId: string, command: TrackingCommand) =>
        trackersByJobId.get(jobId)?.[command](),
    )

    router.post('/startTracking', express.json(), async (request, response) => {
        const [jobId, videoPath, calibration, options] = request.body
        const hostPath = getStorage(request).resolvePath(videoPath)
        const tracker = createHostBallTracker()
        const sendMessage = (message: TrackingMessage): boolean =>
            response.write(`${JSON.stringify(message)}\n`)

        trackersByJobId.set(jobId, tracker)
        tracker.addProgressListener(progress => sendMessage({ progress }))
        // A page that closes or reloads ends its job, as a killed app does.
        response.on('close', () => tracker.cancel())
        response.type('application/x-ndjson').flushHeaders()
        try {
            const track = await tracker.start(hostPath, calibration, options)
            sendMessage({ trackBase64: Buffer.from(track).toString('base64') })
        } catch (error) {
            sendMessage({ failure: describeFailure(error) })
        } finally {
            trackersByJobId.delete(jobId)
            response.end()
        }
    })

    return router
}
