import type { AppContext } from '@/services/data/appContext'
import type { Competition, Player, SetRecord } from '@/types'

/** All finished data. `records` holds done sets only. */
export interface Library {
    players: Player[]
    competitions: Competition[]
    records: SetRecord[]
}

export interface LibraryCounts {
    playerCount: number
    matchCount: number
    tournamentCount: number
    setCount: number
}

export function countLibrary({ players, competitions, records }: Library): LibraryCounts {
    const matchCount = competitions.filter(({ kind }) => kind === 'match').length
    return {
        playerCount: players.length,
        matchCount,
        tournamentCount: competitions.length - matchCount,
        setCount: records.length,
    }
}

export function loadLibrary(context: AppContext): Promise<Library> {
    const { players, competitions, sets, events } = context.repositories
    return context.runExclusive(async () => {
        const eventsBySetId = await events.list()
        const records = (await sets.list({ status: 'done' })).map(set => ({
            set,
            ...(eventsBySetId.get(set.id) ?? { possessions: [], goals: [] }),
        }))
        return { players: await players.list(), competitions: await competitions.list(), records }
    })
}
