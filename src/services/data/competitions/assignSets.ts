import type { AppContext } from '@/services/data/appContext'
import { requireRecord } from '@/services/data/requireRecord'
import { assertCompetitionKind } from './assertCompetitionKind'

export interface SetAssignment {
    setIds: string[]
    /** Null takes the sets out of their match. */
    matchId: string | null
}

export function assignSets(context: AppContext, { setIds, matchId }: SetAssignment): Promise<void> {
    const { sets, commit } = context.repositories
    return context.runExclusive(async () => {
        await assertCompetitionKind(context, matchId, 'match')
        const storedSets = await Promise.all(setIds.map(id => requireRecord(sets, id)))
        await commit(storedSets.map(set => sets.prepareSave({ ...set, competitionId: matchId })))
    })
}
