import { AppError } from '@/services/appError'
import type { AppContext } from '@/services/data/appContext'
import { requireSetVideo } from '@/services/data/recordings/loadSetVideo'
import { TrackerError } from '@/services/device/ballTracker'
import type { GameSet } from '@/types'

/** Runs the tracker with the screen awake, and pauses it while the app is in the background. */
export async function trackBall(context: AppContext, set: GameSet): Promise<ArrayBuffer> {
    const { ballTracker, system } = context.services
    const { cameraPosition, corners, startMs, endMs, calibrationMs, ballHint } = set
    if (corners === null) {
        throw new AppError('wrongSetStatus', `set ${set.id} has corners=null`)
    }
    const video = await requireSetVideo(context, set)
    if (!context.analyzingSetIds.has(set.id)) {
        throw new TrackerError('cancelled', `set ${set.id} was cancelled before tracking started`)
    }

    system.setKeepAwake(true)
    const unsubscribe = system.addForegroundListener(isForeground =>
        isForeground ? ballTracker.resume() : ballTracker.pause(),
    )
    try {
        return await ballTracker.start(
            video.path,
            { cameraPosition, corners },
            { startMs, endMs, calibrationMs, ballHint },
        )
    } finally {
        unsubscribe()
        system.setKeepAwake(false)
    }
}
