export interface FileEntry {
    name: string
    sizeBytes: number
    /** Epoch milliseconds. */
    modifiedAt: number
}

/** Paths are absolute file system paths. */
export interface FileStore {
    /** Persistent, and excluded from cloud backup. */
    videoDirectory: string
    /** The system may empty it. Files to be shared must be here. */
    cacheDirectory: string
    /** Creates both directories. Called once at start-up. */
    createDirectories(): Promise<void>
    /** The URI with which an image or a video player loads `path`. */
    getDisplayUri(path: string): string
    listFiles(directory: string): Promise<FileEntry[]>
    hasFile(path: string): Promise<boolean>
    moveFile(sourcePath: string, destinationPath: string): Promise<void>
    /** Succeeds if the file is already gone. */
    deleteFile(path: string): Promise<void>
    /** Both use UTF-8. */
    readText(path: string): Promise<string>
    writeText(path: string, text: string): Promise<void>
    getFreeBytes(): Promise<number>
}
