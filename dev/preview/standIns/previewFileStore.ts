import type { FileStore } from '@/services/device/fileStore'
import { CACHE_DIRECTORY, VIDEO_DIRECTORY } from '../devicePaths'
import { getDeviceSettings } from '../deviceSettings'
import { callServer, downloadFile, getFileUrl, uploadFile } from '../serverClient'
import { assertWritable } from './assertWritable'

export const previewFileStore: FileStore = {
    videoDirectory: VIDEO_DIRECTORY,
    cacheDirectory: CACHE_DIRECTORY,
    createDirectories: () => callServer('createDirectories'),
    getDisplayUri: getFileUrl,
    listFiles: directory => callServer('listFiles', directory),
    hasFile: path => callServer('hasFile', path),
    async moveFile(sourcePath, destinationPath) {
        assertWritable('files')
        await callServer('moveFile', sourcePath, destinationPath)
    },
    async deleteFile(path) {
        assertWritable('files')
        await callServer('deleteFile', path)
    },
    readText: async path => (await downloadFile(path)).text(),
    async writeText(path, text) {
        assertWritable('files')
        await uploadFile(path, new Blob([text]))
    },
    getFreeBytes: async () => getDeviceSettings().freeBytes,
}
