import type { AppContext } from '@/services/data/appContext'
import type { Write } from '@/services/local/database'
import { deriveSetStatistics } from '@/statistics'
import type { SetRecord } from '@/types'

/** Commit it with every write that finishes a set or changes a done set's lineups. */
export function prepareCacheStatistics({ repositories }: AppContext, record: SetRecord): Write {
    return record.set.status === 'done'
        ? repositories.statistics.prepareSave(record.set.id, deriveSetStatistics(record))
        : []
}
