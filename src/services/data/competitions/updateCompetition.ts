import defaults from 'lodash/defaults'
import { competitionSchema } from '../../validation'
import type { AppContext } from '../appContext'
import { requireRecord } from '../requireRecord'
import { assertCompetitionKind } from './assertCompetitionKind'
import type { Competition } from '@/types'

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
