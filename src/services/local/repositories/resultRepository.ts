import { count, eq, sql } from 'drizzle-orm'
import { union } from 'drizzle-orm/sqlite-core'
import type { Database } from '@/services/local/database'
import { lineupSegments, sets } from '@/services/local/schema'
import type { Results } from '@/statistics/profile'

export interface PlayerResults extends Results {
    playerId: string
    /** Epoch milliseconds. */
    lastPlayedAt: number
}

export interface ResultRepository {
    /** One entry for each player of a done set. Counting in SQL spares loading every set. */
    listByPlayer(): Promise<PlayerResults[]>
}

export function createResultRepository(database: Database): ResultRepository {
    const { setId, side, attackPlayerId, defensePlayerId } = lineupSegments
    // The union removes duplicates, so a player counts once a set, whatever the roles and legs.
    const members = union(
        database.select({ setId, side, playerId: attackPlayerId }).from(lineupSegments),
        database.select({ setId, side, playerId: defensePlayerId }).from(lineupSegments),
    ).as('members')
    const lead = sql`(${sets.scoreA} - ${sets.scoreB}) * iif(${members.side} = 'A', 1, -1)`

    return {
        listByPlayer: () =>
            database
                .select({
                    playerId: members.playerId,
                    setCount: count(),
                    won: sql<number>`sum(${lead} > 0)`,
                    lost: sql<number>`sum(${lead} < 0)`,
                    drawn: sql<number>`sum(${lead} = 0)`,
                    lastPlayedAt: sql<number>`max(${sets.recordedAt})`,
                })
                .from(members)
                .innerJoin(sets, eq(sets.id, members.setId))
                .where(eq(sets.status, 'done'))
                .groupBy(members.playerId),
    }
}
