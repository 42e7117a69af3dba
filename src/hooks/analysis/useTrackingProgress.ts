import { useEffect, useState } from 'react'
import { useServices } from '@/hooks/useServices'
import type { TrackingProgress } from '@/services/device/ballTracker'
import type { Point } from '@/types'
import { estimateRemainingMs, type Throughput } from './timeEstimate'

export interface TrackingStatus {
    /** Null before the tracker's first event. */
    progress: TrackingProgress | null
    remainingMs: number | null
    /** Where the ball was last seen, so that its mark does not flicker while it is hidden. */
    ballPosition: Point | null
    /** The user has left the app. */
    isPaused: boolean
}

export function useTrackingProgress(): TrackingStatus {
    const { ballTracker, system } = useServices()
    const [status, setStatus] = useState<TrackingStatus>({
        progress: null,
        remainingMs: null,
        ballPosition: null,
        isPaused: false,
    })

    useEffect(() => {
        const throughput: Throughput = { frameCount: 0, durationMs: 0 }
        let lastEvent: { frameCount: number; receivedAt: number } | null = null

        const removeProgressListener = ballTracker.addProgressListener(progress => {
            const { processedFrameCount: frameCount, totalFrameCount } = progress
            const receivedAt = Date.now()
            if (lastEvent) {
                throughput.frameCount += frameCount - lastEvent.frameCount
                throughput.durationMs += receivedAt - lastEvent.receivedAt
            }
            lastEvent = { frameCount, receivedAt }
            const remainingMs = estimateRemainingMs(throughput, totalFrameCount - frameCount)
            setStatus(previous => ({
                ...previous,
                progress,
                remainingMs,
                ballPosition: progress.ballPosition ?? previous.ballPosition,
            }))
        })
        const removeForegroundListener = system.addForegroundListener(isForeground => {
            // The time spent in the background is not part of the throughput.
            lastEvent = null
            setStatus(previous => ({ ...previous, isPaused: !isForeground }))
        })
        return () => {
            removeProgressListener()
            removeForegroundListener()
        }
    }, [ballTracker, system])

    return status
}
