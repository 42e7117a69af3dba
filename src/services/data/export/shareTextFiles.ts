import dayjs from 'dayjs'
import { AppError } from '@/services/appError'
import type { AppContext } from '@/services/data/appContext'
import type { ShareResult } from '@/services/device/sharing'

export interface TextExport {
    title: string
    mimeType: string
    extension: string
    /** Each text by the part of its file name that says what it holds. */
    texts: Record<string, string>
}

/** Writes the texts to dated files in the cache directory, and offers them in the share sheet. */
export async function shareTextFiles(
    { services: { files, sharing } }: AppContext,
    { title, mimeType, extension, texts }: TextExport,
): Promise<ShareResult> {
    const date = dayjs().format('YYYY-MM-DD')
    const filePaths: string[] = []
    try {
        for (const [name, text] of Object.entries(texts)) {
            const path = `${files.cacheDirectory}/fivebar-${name}-${date}.${extension}`
            await files.writeText(path, text)
            filePaths.push(path)
        }
        return await sharing.openShareSheet({ title, filePaths, mimeType })
    } catch (error) {
        throw new AppError('exportFailed', `sharing "${title}" failed: ${error}`)
    }
}
