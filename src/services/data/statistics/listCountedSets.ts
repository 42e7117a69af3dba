import type { AppContext } from '@/services/data/appContext'
import { attemptOptionalStep } from '@/services/data/attemptOptionalStep'
import { requireSet } from '@/services/data/sets/requireSet'
import type { Write } from '@/services/local/database'
import type { SetFilter } from '@/services/local/repositories/setFilter'
import type { SetSummary } from '@/services/local/repositories/setRepository'
import { type CachedInterval, deriveSetStatistics, encodeInterval } from '@/statistics'

export interface CountedSet extends SetSummary {
    intervals: CachedInterval[]
}

/** Returns the done sets with their cached counts, oldest first. Outdated counts are rebuilt. */
export function listCountedSets(
    context: AppContext,
    filter: Omit<SetFilter, 'status'>,
): Promise<CountedSet[]> {
    const { sets, events, statistics, commit } = context.repositories
    const cacheWrites: Write[] = []

    async function rebuildIntervals(setId: string): Promise<CachedInterval[]> {
        const set = await requireSet(context, setId)
        const derived = deriveSetStatistics({ set, ...(await events.load(setId)) })
        cacheWrites.push(statistics.prepareSave(setId, derived))
        return derived.intervals.map(encodeInterval)
    }

    return context.runExclusive(async () => {
        const summaries = await sets.listSummaries({ ...filter, status: 'done' })
        const cachedIntervals = await statistics.listIntervals(filter)
        const countedSets: CountedSet[] = []
        for (const summary of summaries) {
            const intervals =
                cachedIntervals.get(summary.id) ?? (await rebuildIntervals(summary.id))
            countedSets.push(Object.assign(summary, { intervals }))
        }
        if (cacheWrites.length > 0) await attemptOptionalStep(() => commit(cacheWrites))
        return countedSets
    })
}
