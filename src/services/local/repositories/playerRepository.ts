import { eq } from 'drizzle-orm'
import {
    createDelete,
    createUpsert,
    type Database,
    prepareWrite,
    type Write,
} from '@/services/local/database'
import { players } from '@/services/local/schema'
import type { Player } from '@/types'

export interface PlayerRepository {
    load(id: string): Promise<Player | undefined>
    list(): Promise<Player[]>
    prepareSave(player: Player): Write
    prepareDelete(id: string): Write
    prepareDeleteAll(): Write
}

export function createPlayerRepository(database: Database): PlayerRepository {
    return {
        load: async id => (await database.select().from(players).where(eq(players.id, id))).at(0),
        list: () => database.select().from(players).orderBy(players.createdAt, players.id),
        prepareSave: createUpsert(database, players),
        prepareDelete: createDelete(database, players.id),
        prepareDeleteAll: () => prepareWrite(database.delete(players)),
    }
}
