import type { AppContext } from '@/services/data/appContext'
import { listPlayers } from '@/services/data/players/listPlayers'
import type { PlayerResults } from '@/services/local/repositories/resultRepository'
import type { Player } from '@/types'

export interface RosterEntry extends Player {
    /** Null for a player without a done set. */
    results: PlayerResults | null
}

/** Returns the players in alphabetical order. */
export async function listRoster(context: AppContext): Promise<RosterEntry[]> {
    const players = await listPlayers(context)
    const results = await context.repositories.results.listByPlayer()
    const resultsById = new Map(results.map(entry => [entry.playerId, entry]))
    return players.map(player => ({ ...player, results: resultsById.get(player.id) ?? null }))
}
