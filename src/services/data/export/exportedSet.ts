import dayjs from 'dayjs'
import type { Library } from '@/services/data/backup/library'
import { deriveSetStatistics, type SetStatistics } from '@/statistics'
import type { GameSet, SetRecord } from '@/types'
import { createPlayerNames, type PlayerNames } from '@/utils/playerNames'

/** A set with the names and figures that both CSV files need. */
export interface ExportedSet {
    set: GameSet
    statistics: SetStatistics
    /** Local time, in a form that spreadsheets read as a date. */
    date: string
    matchName: string | null
    tournamentName: string | null
    names: PlayerNames
}

export function createSetExporter({
    players,
    competitions,
}: Library): (record: SetRecord) => ExportedSet {
    const names = createPlayerNames(players)
    const competitionsById = new Map(competitions.map(entry => [entry.id, entry]))

    return record => {
        const { set } = record
        const match = competitionsById.get(set.competitionId ?? '')
        return {
            set,
            statistics: deriveSetStatistics(record),
            date: dayjs(set.recordedAt).format('YYYY-MM-DD HH:mm'),
            matchName: match?.name ?? null,
            tournamentName: competitionsById.get(match?.parentId ?? '')?.name ?? null,
            names,
        }
    }
}
