import type { Lineup, Player, TeamSlot } from '@/types'
import { UNKNOWN_PLAYER_NAME } from './labels'

const NAME_SEPARATOR = ' · '
/** A longer name may be wider than its line, and must stay free to wrap. */
const MAX_UNBROKEN_NAME_LENGTH = 18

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

/** Returns `teamName` with no-break spaces, so that it wraps between players and not inside one. */
export function keepNamesUnbroken(teamName: string): string {
    return teamName
        .split(NAME_SEPARATOR)
        .map(name =>
            name.length <= MAX_UNBROKEN_NAME_LENGTH ? name.replace(/ /g, '\u00a0') : name,
        )
        .join('\u00a0· ')
}

export function createPlayerNames(players: readonly Player[]): PlayerNames {
    const namesById = new Map(players.map(({ id, name }) => [id, name]))
    const getPlayerName = (id: string): string => namesById.get(id) ?? UNKNOWN_PLAYER_NAME
    const joinPlayerNames = (ids: readonly string[]): string =>
        ids.map(getPlayerName).join(NAME_SEPARATOR)
    return {
        getPlayerName,
        joinPlayerNames,
        getLineupName: lineup => joinPlayerNames(listPlayerIds([lineup])),
        getTeamName: team => joinPlayerNames(listPlayerIds(team.segments)),
    }
}
