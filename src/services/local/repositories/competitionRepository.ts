import { desc, eq, getTableColumns, type SQL } from 'drizzle-orm'
import {
    createDelete,
    createUpsert,
    type Database,
    prepareWrite,
    type Write,
} from '@/services/local/database'
import { readRows } from '@/services/local/readRows'
import { competitions } from '@/services/local/schema'
import type { Competition } from '@/types'

export interface CompetitionRepository {
    load(id: string): Promise<Competition | undefined>
    /** Both lists start with the newest. */
    list(): Promise<Competition[]>
    listMatches(tournamentId: string): Promise<Competition[]>
    prepareSave(competition: Competition): Write
    /** What the competition held stays, unassigned. */
    prepareDelete(id: string): Write
    prepareDeleteAll(): Write
}

export function createCompetitionRepository(database: Database): CompetitionRepository {
    const listWhere = (condition?: SQL): Promise<Competition[]> =>
        readRows(
            getTableColumns(competitions),
            database
                .select()
                .from(competitions)
                .where(condition)
                .orderBy(desc(competitions.date), competitions.id),
        )

    return {
        load: async id => (await listWhere(eq(competitions.id, id))).at(0),
        list: () => listWhere(),
        listMatches: tournamentId => listWhere(eq(competitions.parentId, tournamentId)),
        prepareSave: createUpsert(database, competitions),
        prepareDelete: createDelete(database, competitions.id),
        prepareDeleteAll: () => prepareWrite(database.delete(competitions)),
    }
}
