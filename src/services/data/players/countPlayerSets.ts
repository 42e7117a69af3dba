import type { AppContext } from '../appContext'

/** Counts the sets of any status that have the player in a lineup. */
export async function countPlayerSets(context: AppContext, playerId: string): Promise<number> {
    return (await context.repositories.sets.listIds({ playerId })).length
}
