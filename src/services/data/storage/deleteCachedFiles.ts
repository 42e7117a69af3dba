import type { AppContext } from '@/services/data/appContext'

/** Deletes the still frames and shared files whose names start with `prefix`. */
export async function deleteCachedFiles(context: AppContext, prefix = ''): Promise<void> {
    const { files } = context.services
    for (const { name } of await files.listFiles(files.cacheDirectory)) {
        if (name.startsWith(prefix)) {
            await files.deleteFile(`${files.cacheDirectory}/${name}`)
        }
    }
}
