import { AppError } from '@/services/appError'
import type { AppContext } from '@/services/data/appContext'
import { requireRecord } from '@/services/data/requireRecord'
import { type GameSet, SET_STATUSES, type SetStatus } from '@/types'

export const UNFINISHED_STATUSES = SET_STATUSES.filter(status => status !== 'done')

/** Loads a set, and throws unless it exists and has one of `expectedStatuses`. */
export async function requireSet(
    { repositories }: AppContext,
    setId: string,
    expectedStatuses: readonly SetStatus[] = SET_STATUSES,
): Promise<GameSet> {
    const set = await requireRecord(repositories.sets, setId)
    if (!expectedStatuses.includes(set.status)) {
        throw new AppError(
            'wrongSetStatus',
            `set ${setId} has status=${set.status}; expected ${expectedStatuses.join(' or ')}`,
        )
    }
    return set
}
