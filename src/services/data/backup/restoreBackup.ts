import sortBy from 'lodash/sortBy'
import type { AppContext } from '@/services/data/appContext'
import { mapInBatches } from '@/services/data/mapInBatches'
import { prepareSaveRecord } from '@/services/data/sets/prepareSaveRecord'
import { countLibrary, type Library, type LibraryCounts } from './library'
import { selectAdditions } from './selectAdditions'

/** Merges `library` by id in one transaction, and counts what it added. It overwrites nothing. */
export function restoreBackup(context: AppContext, library: Library): Promise<LibraryCounts> {
    const { players, competitions, commit } = context.repositories
    return context.runExclusive(async () => {
        const additions = await selectAdditions(context, library)
        const parentsFirst = sortBy(additions.competitions, ({ parentId }) => parentId !== null)
        await commit([
            ...additions.players.map(players.prepareSave),
            ...parentsFirst.map(competitions.prepareSave),
            ...(await mapInBatches(additions.records, record =>
                prepareSaveRecord(context, record),
            )),
        ])
        return countLibrary(additions)
    })
}
