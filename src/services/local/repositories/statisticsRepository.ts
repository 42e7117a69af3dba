import { and, eq } from 'drizzle-orm'
import { createUpsert, type Database, type Write } from '@/services/local/database'
import { sets, setStatistics } from '@/services/local/schema'
import {
    type CachedInterval,
    encodeInterval,
    type SetStatistics,
    STATISTICS_VERSION,
} from '@/statistics'
import { buildSetCondition, type SetFilter } from './setFilter'

export interface StatisticsRepository {
    /** By set id. An entry that another `STATISTICS_VERSION` wrote is left out. */
    listIntervals(filter: SetFilter): Promise<Map<string, CachedInterval[]>>
    prepareSave(setId: string, statistics: SetStatistics): Write
}

export function createStatisticsRepository(database: Database): StatisticsRepository {
    const prepareUpsert = createUpsert(database, setStatistics)

    return {
        async listIntervals(filter) {
            const rows = await database
                .select({ setId: setStatistics.setId, intervals: setStatistics.intervals })
                .from(sets)
                .innerJoin(setStatistics, eq(setStatistics.setId, sets.id))
                .where(
                    and(buildSetCondition(filter), eq(setStatistics.version, STATISTICS_VERSION)),
                )
            return new Map(rows.map(row => [row.setId, row.intervals]))
        },
        prepareSave: (setId, { rodStats, intervals }) =>
            prepareUpsert({
                setId,
                version: STATISTICS_VERSION,
                rodStats,
                intervals: intervals.map(encodeInterval),
            }),
    }
}
