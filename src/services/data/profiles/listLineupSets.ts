import type { SetSummary } from '../../local/repositories/setRepository'
import type { AppContext } from '../appContext'

/** Returns the sets of any status that have the player in a lineup, newest first. */
export async function listLineupSets(context: AppContext, playerId: string): Promise<SetSummary[]> {
    return (await context.repositories.sets.listSummaries({ playerId })).reverse()
}
