import type { AppContext } from '@/services/data/appContext'
import type { SetSummary } from '@/services/local/repositories/setRepository'

/** Returns the sets of any status that have the player in a lineup, newest first. */
export async function listLineupSets(context: AppContext, playerId: string): Promise<SetSummary[]> {
    return (await context.repositories.sets.listSummaries({ playerId })).reverse()
}
