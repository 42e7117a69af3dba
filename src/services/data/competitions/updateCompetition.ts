import defaults from 'lodash/defaults'
import type { AppContext } from '@/services/data/appContext'
import { requireRecord } from '@/services/data/requireRecord'
import { competitionSchema } from '@/services/validation'
import type { Competition } from '@/types'
import { assertCompetitionKind } from './assertCompetitionKind'

export type CompetitionUpdate = Pick<Competition, 'id'> & Partial<Omit<Competition, 'kind'>>

export function updateCompetition(
    context: AppContext,
    update: CompetitionUpdate,
): Promise<Competition> {
    const { competitions, commit } = context.repositories
    return context.runExclusive(async () => {
        const stored = await requireRecord(competitions, update.id)
        const competition = competitionSchema.parse(defaults({}, update, stored))
        await assertCompetitionKind(context, competition.parentId, 'tournament')
        await commit([competitions.prepareSave(competition)])
        return competition
    })
}
