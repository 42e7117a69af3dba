import { and, eq, type SQL, sql } from 'drizzle-orm'
import { competitions, lineupSegments, sets } from '@/services/local/schema'
import type { SetStatus } from '@/types'

/** A set passes when it meets every given condition. */
export interface SetFilter {
    id?: string
    status?: SetStatus
    matchId?: string
    tournamentId?: string
    recordingId?: string
    /** The player is in one of the set's lineups. */
    playerId?: string
}

export function buildSetCondition(filter: SetFilter): SQL | undefined {
    const { id, status, matchId, tournamentId, recordingId, playerId } = filter
    const conditions: SQL[] = []
    if (id !== undefined) conditions.push(eq(sets.id, id))
    if (status !== undefined) conditions.push(eq(sets.status, status))
    if (matchId !== undefined) conditions.push(eq(sets.competitionId, matchId))
    if (recordingId !== undefined) conditions.push(eq(sets.recordingId, recordingId))
    if (tournamentId !== undefined) {
        conditions.push(sql`${sets.competitionId} in (
            select ${competitions.id} from ${competitions}
            where ${competitions.parentId} = ${tournamentId})`)
    }
    if (playerId !== undefined) {
        conditions.push(sql`${sets.id} in (
            select ${lineupSegments.setId} from ${lineupSegments}
            where ${lineupSegments.attackPlayerId} = ${playerId}
                or ${lineupSegments.defensePlayerId} = ${playerId})`)
    }
    return and(...conditions)
}
