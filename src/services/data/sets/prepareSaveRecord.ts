import type { AppContext } from '@/services/data/appContext'
import { prepareCacheStatistics } from '@/services/data/statistics/prepareCacheStatistics'
import type { Write } from '@/services/local/database'
import { countScore } from '@/statistics'
import type { SetRecord } from '@/types'

/** Prepares a set with its events, and with the score and statistics that follow from them. */
export function prepareSaveRecord(context: AppContext, record: SetRecord): Write {
    const { sets, events } = context.repositories
    return [
        ...sets.prepareSave({ ...record.set, score: countScore(record.goals) }),
        ...events.prepareSave(record.set.id, record),
        ...prepareCacheStatistics(context, record),
    ]
}
