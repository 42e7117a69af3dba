import type { AppContext } from '@/services/data/appContext'
import type { FileEntry } from '@/services/device/fileStore'

/** Returns the videos that belong to no set, newest first, as when the app was killed filming. */
export async function listOrphanedVideos(context: AppContext): Promise<FileEntry[]> {
    const { files } = context.services
    const { recordings } = context.repositories
    const knownNames = new Set([
        ...(await recordings.list()).map(recording => recording.fileName),
        ...(await recordings.listPendingDeletions()),
    ])
    const entries = await files.listFiles(files.videoDirectory)
    return entries
        .filter(entry => !knownNames.has(entry.name))
        .sort((first, second) => second.modifiedAt - first.modifiedAt)
}
