import { AppError } from '@/services/appError'
import type { AppContext } from '@/services/data/appContext'
import { cleanUpFiles } from '@/services/data/recordings/cleanUpFiles'
import { prepareReleaseRecording } from '@/services/data/recordings/prepareReleaseRecording'
import { requireSet } from '@/services/data/sets/requireSet'
import { prepareCacheStatistics } from '@/services/data/statistics/prepareCacheStatistics'
import type { GameSet } from '@/types'

/**
 * Commits the result, the track's deletion and the video's queued deletion in one transaction, and
 * only then deletes the file. Succeeds if the set is already done.
 */
export function finishReview(context: AppContext, setId: string): Promise<void> {
    const { sets, events, tracks, commit } = context.repositories
    return context.runExclusive(async () => {
        const stored = await requireSet(context, setId, ['review', 'done'])
        if (stored.status === 'done') return
        const setEvents = await events.load(setId)
        if (setEvents.goals.some(goal => goal.state === 'pending')) {
            throw new AppError('goalsPending', `set ${setId} has a goal with state=pending`)
        }
        const set: GameSet = { ...stored, status: 'done', recordingId: null }
        await commit([
            sets.prepareSave(set),
            prepareCacheStatistics(context, { set, ...setEvents }),
            tracks.prepareDelete(setId),
            await prepareReleaseRecording(context, stored, 'done'),
        ])
        await cleanUpFiles(context)
    })
}
