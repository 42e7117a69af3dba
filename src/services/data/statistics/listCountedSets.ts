import type { SetFilter } from '../../local/repositories/setFilter'
import type { SetSummary } from '../../local/repositories/setRepository'
import type { AppContext } from '../appContext'
import { attemptOptionalStep } from '../attemptOptionalStep'
import { requireSet } from '../sets/requireSet'
import { deriveSetStatistics, type IntervalStatistics } from '@/statistics'

export interface CountedSet extends SetSummary {
    intervals: IntervalStatistics[]
}

async function rebuildIntervals(context: AppContext, setId: string): Promise<IntervalStatistics[]> {
    const { events, statistics, commit } = context.repositories
    const set = await requireSet(context, setId)
    const derived = deriveSetStatistics({ set, ...(await events.load(setId)) })
    await attemptOptionalStep(() => commit([statistics.prepareSave(setId, derived)]))
    return derived.intervals
}

/** Returns the done sets with their cached counts, oldest first. Outdated counts are rebuilt. */
export function listCountedSets(
    context: AppContext,
    filter: Omit<SetFilter, 'status'>,
): Promise<CountedSet[]> {
    const { sets, statistics } = context.repositories
    return context.runExclusive(async () => {
        const summaries = await sets.listSummaries({ ...filter, status: 'done' })
        const cachedIntervals = await statistics.listIntervals(filter)
        const countedSets: CountedSet[] = []
        for (const summary of summaries) {
            const intervals =
                cachedIntervals.get(summary.id) ?? (await rebuildIntervals(context, summary.id))
            countedSets.push(Object.assign(summary, { intervals }))
        }
        return countedSets
    })
}
