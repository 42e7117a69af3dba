import type { AppContext } from '@/services/data/appContext'
import { type Library, loadLibrary } from '@/services/data/backup/library'
import { mapInBatches } from '@/services/data/mapInBatches'
import type { ShareResult } from '@/services/device/sharing'
import { createSetExporter } from './exportedSet'
import { createRowFormatter, joinCsvLines } from './formatCsv'
import { buildPossessionRows, POSSESSIONS_HEADER } from './possessionRows'
import { buildSetRow, SETS_HEADER } from './setRow'
import { shareTextFiles } from './shareTextFiles'

async function formatLibrary(library: Library): Promise<Record<'sets' | 'possessions', string>> {
    const exportSet = createSetExporter(library)
    const formatRow = createRowFormatter()
    const linesBySet = await mapInBatches(library.records, record => {
        const exported = exportSet(record)
        return {
            set: formatRow(buildSetRow(exported)),
            possessions: buildPossessionRows(exported).map(formatRow),
        }
    })
    const setLines = linesBySet.map(lines => lines.set)
    const possessionLines = linesBySet.flatMap(lines => lines.possessions)
    return {
        sets: joinCsvLines(formatRow(SETS_HEADER), setLines),
        possessions: joinCsvLines(formatRow(POSSESSIONS_HEADER), possessionLines),
    }
}

/** Offers the done sets and their possessions as two CSV files. */
export function shareCsv(context: AppContext): Promise<ShareResult> {
    return context.runOnce('shareCsv', async () =>
        shareTextFiles(context, {
            title: 'Fivebar sets and possessions',
            mimeType: 'text/csv',
            extension: 'csv',
            texts: await formatLibrary(await loadLibrary(context)),
        }),
    )
}
