import type { AppContext } from '@/services/data/appContext'
import { requireRecord } from '@/services/data/requireRecord'
import { competitionSchema } from '@/services/validation'
import { assertCompetitionKind } from './assertCompetitionKind'

export interface MatchAssignment {
    matchIds: string[]
    /** Null takes the matches out of their tournament. */
    tournamentId: string | null
}

export function assignMatches(
    context: AppContext,
    { matchIds, tournamentId }: MatchAssignment,
): Promise<void> {
    const { competitions, commit } = context.repositories
    return context.runExclusive(async () => {
        await assertCompetitionKind(context, tournamentId, 'tournament')
        const matches = await Promise.all(matchIds.map(id => requireRecord(competitions, id)))
        await commit(
            matches.map(match =>
                competitions.prepareSave(
                    competitionSchema.parse({ ...match, parentId: tournamentId }),
                ),
            ),
        )
    })
}
