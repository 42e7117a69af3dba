import { v4 as createId } from 'uuid'
import type { AppContext } from '@/services/data/appContext'
import { competitionSchema } from '@/services/validation'
import type { Competition } from '@/types'
import { assertCompetitionKind } from './assertCompetitionKind'

export type NewCompetition = Pick<Competition, 'kind' | 'name' | 'format'> &
    Partial<Pick<Competition, 'parentId' | 'date'>>

export function createCompetition(
    context: AppContext,
    { parentId = null, date = Date.now(), ...fields }: NewCompetition,
): Promise<Competition> {
    const { competitions, commit } = context.repositories
    return context.runOnce(`createCompetition:${fields.kind}:${fields.name}`, async () => {
        const competition = competitionSchema.parse({ ...fields, id: createId(), parentId, date })
        await assertCompetitionKind(context, parentId, 'tournament')
        await commit([competitions.prepareSave(competition)])
        return competition
    })
}
