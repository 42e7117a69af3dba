import { v4 as createId } from 'uuid'
import type { FileStore } from '@/services/device/fileStore'

/** Marks the still frames in the cache directory. */
export const FRAME_FILE_PREFIX = 'frame-'

export function createVideoFileName(extension = 'mp4'): string {
    return `${createId()}.${extension}`
}

export function getVideoPath(files: FileStore, fileName: string): string {
    return `${files.videoDirectory}/${fileName}`
}

export function getFramePath(files: FileStore, recordingId: string, tMs: number): string {
    return `${files.cacheDirectory}/${FRAME_FILE_PREFIX}${recordingId}-${Math.round(tMs)}.jpg`
}
