import type { Lineup, Player, TeamSlot } from '@/types'
import { UNKNOWN_PLAYER_NAME } from './labels'

export interface PlayerNames {
    /** A deleted player reads as unknown. */
    getPlayerName(playerId: string): string
    /** "Mara · Jonas". */
    joinPlayerNames(playerIds: readonly string[]): string
    /** The attacker comes first. */
    getLineupName(lineup: Lineup): string
    /** Every player of the team once, in order of appearance. */
    getTeamName(team: Pick<TeamSlot, 'segments'>): string
}

/** Returns each player of the lineups once, in order of appearance. */
export function listPlayerIds(lineups: readonly Lineup[]): string[] {
    return [...new Set(lineups.flatMap(lineup => [lineup.attackPlayerId, lineup.defensePlayerId]))]
}

export function createPlayerNames(players: readonly Player[]): PlayerNames {
    const namesById = new Map(players.map(({ id, name }) => [id, name]))
    const getPlayerName = (id: string): string => namesById.get(id) ?? UNKNOWN_PLAYER_NAME
    const joinPlayerNames = (ids: readonly string[]): string => ids.map(getPlayerName).join(' · ')
    return {
        getPlayerName,
        joinPlayerNames,
        getLineupName: lineup => joinPlayerNames(listPlayerIds([lineup])),
        getTeamName: team => joinPlayerNames(listPlayerIds(team.segments)),
    }
}
