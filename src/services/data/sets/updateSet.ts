import defaults from 'lodash/defaults'
import type { AppContext } from '@/services/data/appContext'
import { assertCompetitionKind } from '@/services/data/competitions/assertCompetitionKind'
import { prepareCacheStatistics } from '@/services/data/statistics/prepareCacheStatistics'
import { setSetupSchema, timestampSchema } from '@/services/validation'
import type { GameSet, SetSetup } from '@/types'
import { requireSet } from './requireSet'

export interface SetUpdate extends Partial<SetSetup & Pick<GameSet, 'recordedAt'>> {
    setId: string
}

const editableFieldsSchema = setSetupSchema.extend({ recordedAt: timestampSchema })

/** Events stay with their table side: to swap teams entered the wrong way round, swap `teams`. */
export function updateSet(context: AppContext, { setId, ...changes }: SetUpdate): Promise<void> {
    const { sets, events, commit } = context.repositories
    return context.runExclusive(async () => {
        const stored = await requireSet(context, setId)
        const set = { ...stored, ...editableFieldsSchema.parse(defaults({}, changes, stored)) }
        await assertCompetitionKind(context, set.competitionId, 'match')
        const record = { set, ...(await events.load(setId)) }
        await commit([sets.prepareSave(set), prepareCacheStatistics(context, record)])
    })
}
