import type { AppContext } from '@/services/data/appContext'
import { listCountedSets } from '@/services/data/statistics/listCountedSets'
import { createPlayerSet, type PlayerSet } from '@/statistics/profile'

/** Returns the done sets of a player, who may be deleted, oldest first. */
export async function listPlayerSets(context: AppContext, playerId: string): Promise<PlayerSet[]> {
    const sets = await listCountedSets(context, { playerId })
    return sets.map(set => createPlayerSet(set, playerId))
}
