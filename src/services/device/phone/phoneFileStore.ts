import * as fs from '@dr.pogodin/react-native-fs'
import type { FileEntry, FileStore } from '@/services/device/fileStore'
import { CACHE_DIRECTORY, DATABASE_DIRECTORY, VIDEO_DIRECTORY } from './directories'
import { convertPathToUri } from './fileUri'
import { readText, writeText } from './textFiles'

async function createDirectories(): Promise<void> {
    // The option applies to iOS. On Android the manifest turns backup off for the whole app.
    await fs.mkdir(VIDEO_DIRECTORY, { NSURLIsExcludedFromBackupKey: true })
    await fs.mkdir(DATABASE_DIRECTORY, { NSURLIsExcludedFromBackupKey: true })
    await fs.mkdir(CACHE_DIRECTORY)
}

async function listFiles(directory: string): Promise<FileEntry[]> {
    const entries = await fs.readDir(directory)
    return entries
        .filter(entry => entry.isFile())
        .map(entry => ({
            name: entry.name,
            sizeBytes: entry.size,
            modifiedAt: entry.mtime?.getTime() ?? 0,
        }))
}

async function deleteFile(path: string): Promise<void> {
    if (await fs.exists(path)) {
        await fs.unlink(path)
    }
}

async function moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    // Android replaces an existing destination, while iOS rejects.
    await deleteFile(destinationPath)
    await fs.moveFile(sourcePath, destinationPath)
}

export const phoneFileStore: FileStore = {
    videoDirectory: VIDEO_DIRECTORY,
    cacheDirectory: CACHE_DIRECTORY,
    createDirectories,
    getDisplayUri: convertPathToUri,
    listFiles,
    hasFile: path => fs.exists(path),
    moveFile,
    deleteFile,
    readText,
    writeText,
    getFreeBytes: async () => (await fs.getFSInfo()).freeSpace,
}
