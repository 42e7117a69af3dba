import union from 'lodash/union'
import type { AppContext } from '@/services/data/appContext'
import { attemptOptionalStep } from '@/services/data/attemptOptionalStep'
import { cleanUpFiles } from '@/services/data/recordings/cleanUpFiles'
import { deleteCachedFiles } from './deleteCachedFiles'

/** Deletes every record, video, exported file and preference. */
export function deleteAllData(context: AppContext): Promise<void> {
    const { files } = context.services
    const { sets, competitions, players, recordings, preferences, commit, compact } =
        context.repositories
    return context.runExclusive(async () => {
        const fileNames = union(
            (await recordings.list()).map(recording => recording.fileName),
            (await files.listFiles(files.videoDirectory)).map(entry => entry.name),
        )
        await commit([
            sets.prepareDeleteAll(),
            competitions.prepareDeleteAll(),
            players.prepareDeleteAll(),
            ...fileNames.map(recordings.prepareDelete),
        ])
        await cleanUpFiles(context)
        await attemptOptionalStep(() => deleteCachedFiles(context))
        await attemptOptionalStep(preferences.clear)
        await attemptOptionalStep(compact)
    })
}
