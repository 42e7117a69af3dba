import type { AppContext } from '@/services/data/appContext'
import { getVideoPath } from './filePaths'
import { listOrphanedVideos } from './listOrphanedVideos'

/** Does nothing if a set has taken the video meanwhile. */
export function deleteOrphanedVideo(context: AppContext, fileName: string): Promise<void> {
    const { files } = context.services
    return context.runExclusive(async () => {
        const orphanedVideos = await listOrphanedVideos(context)
        if (orphanedVideos.some(video => video.name === fileName)) {
            await files.deleteFile(getVideoPath(files, fileName))
        }
    })
}
