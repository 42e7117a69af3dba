import type { AppContext } from '@/services/data/appContext'
import { requireSet, UNFINISHED_STATUSES } from '@/services/data/sets/requireSet'
import { prepareStartReview } from './prepareStartReview'

/** Opens a review without tracking. The set then counts for results, not for rod statistics. */
export function startManualReview(context: AppContext, setId: string): Promise<void> {
    return context.runExclusive(async () => {
        const set = await requireSet(context, setId, UNFINISHED_STATUSES)
        if (set.status !== 'review') {
            await context.repositories.commit([await prepareStartReview(context, set, null)])
        }
    })
}
