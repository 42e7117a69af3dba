import type { AppContext } from '@/services/data/appContext'
import type { Library } from './library'

/** Returns the part of `library` whose ids are not stored yet. */
export async function selectAdditions(context: AppContext, library: Library): Promise<Library> {
    const { players, competitions, sets } = context.repositories
    const playerIds = new Set((await players.list()).map(({ id }) => id))
    const competitionIds = new Set((await competitions.list()).map(({ id }) => id))
    const setIds = new Set(await sets.listIds())
    return {
        players: library.players.filter(({ id }) => !playerIds.has(id)),
        competitions: library.competitions.filter(({ id }) => !competitionIds.has(id)),
        records: library.records.filter(({ set }) => !setIds.has(set.id)),
    }
}
