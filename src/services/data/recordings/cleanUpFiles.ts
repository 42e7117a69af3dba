import type { AppContext } from '@/services/data/appContext'
import { attemptOptionalStep } from '@/services/data/attemptOptionalStep'
import { deleteCachedFiles } from '@/services/data/storage/deleteCachedFiles'
import { FRAME_FILE_PREFIX, getVideoPath } from './filePaths'

async function deleteQueuedVideo(context: AppContext, fileName: string): Promise<void> {
    const { files } = context.services
    const { recordings, commit } = context.repositories
    await files.deleteFile(getVideoPath(files, fileName))
    await commit([recordings.prepareCompleteDeletion(fileName)])
}

/** Deletes the queued videos and all still frames. What fails is retried at the next call. */
export async function cleanUpFiles(context: AppContext): Promise<void> {
    await attemptOptionalStep(async () => {
        const fileNames = await context.repositories.recordings.listPendingDeletions()
        for (const fileName of fileNames) {
            await attemptOptionalStep(() => deleteQueuedVideo(context, fileName))
        }
    })
    await attemptOptionalStep(() => deleteCachedFiles(context, FRAME_FILE_PREFIX))
}
