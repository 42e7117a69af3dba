import type { AppContext } from '@/services/data/appContext'
import type { Player } from '@/types'

/** Returns the roster in alphabetical order. */
export async function listPlayers({ repositories }: AppContext): Promise<Player[]> {
    const { compare } = new Intl.Collator()
    const players = await repositories.players.list()
    return players.sort((first, second) => compare(first.name, second.name))
}
