import type { ShareResult } from '@/services/device/sharing'
import type { AppContext } from '../appContext'
import { loadLibrary } from '../backup/library'
import { listExportedSets } from './exportedSet'
import { formatPossessionsCsv } from './formatPossessionsCsv'
import { formatSetsCsv } from './formatSetsCsv'
import { shareTextFiles } from './shareTextFiles'

/** Offers the done sets and their possessions as two CSV files. */
export function shareCsv(context: AppContext): Promise<ShareResult> {
    return context.runOnce('shareCsv', async () => {
        const exportedSets = listExportedSets(await loadLibrary(context))
        return shareTextFiles(context, {
            title: 'Fivebar sets and possessions',
            mimeType: 'text/csv',
            extension: 'csv',
            texts: {
                sets: formatSetsCsv(exportedSets),
                possessions: formatPossessionsCsv(exportedSets),
            },
        })
    })
}
