import { AppError } from '@/services/appError'
import type { AppContext } from '@/services/data/appContext'
import { attemptOptionalStep } from '@/services/data/attemptOptionalStep'
import { deleteOrphanedVideo } from '@/services/data/recordings/deleteOrphanedVideo'
import { createVideoFileName, getVideoPath } from '@/services/data/recordings/filePaths'
import type { GameSet, SetSetup } from '@/types'
import { createSet } from './createSet'

async function importFile(context: AppContext, setup: SetSetup, path: string): Promise<GameSet> {
    const { files } = context.services
    // AVFoundation selects its parser by the extension.
    const fileName = createVideoFileName(path.match(/\.(\w+)$/)?.[1])
    try {
        await files.moveFile(path, getVideoPath(files, fileName))
        return await createSet(context, { setup, fileName })
    } catch (error) {
        // The original is still in the user's library.
        await attemptOptionalStep(() => deleteOrphanedVideo(context, fileName))
        throw error
    }
}

/** Lets the user pick a video and creates its set. Returns null if the user cancels. */
export function importVideo(context: AppContext, setup: SetSetup): Promise<GameSet | null> {
    const { picker } = context.services
    return context.runOnce('importVideo', async () => {
        try {
            const result = await picker.pickVideo()
            if (result.status === 'denied') {
                throw new AppError('libraryAccessDenied', 'pickVideo returned status=denied')
            }
            return result.status === 'picked' ? await importFile(context, setup, result.path) : null
        } finally {
            await attemptOptionalStep(() => picker.deleteCopies())
        }
    })
}
