import { posix } from 'node:path'
import type { FileEntry, FileStore } from '@/services/device/fileStore'

interface FakeFile {
    text: string
    sizeBytes: number
    modifiedAt: number
}

/** Keeps files in memory. Inject a failure with `jest.spyOn(files, method)`. */
export class FakeFileStore implements FileStore {
    readonly videoDirectory = '/documents/videos'
    readonly cacheDirectory = '/cache'
    freeBytes = 64e9
    private readonly files = new Map<string, FakeFile>()

    addFile(path: string, file: Partial<FakeFile> = {}): void {
        this.files.set(path, { text: '', sizeBytes: 1_000_000, modifiedAt: Date.now(), ...file })
    }

    listPaths(): string[] {
        return [...this.files.keys()].sort()
    }

    async createDirectories(): Promise<void> {
        // Directories are implicit in the paths.
    }

    getDisplayUri(path: string): string {
        return `file://${path}`
    }

    async listFiles(directory: string): Promise<FileEntry[]> {
        return [...this.files]
            .filter(([path]) => posix.dirname(path) === directory)
            .map(([path, { sizeBytes, modifiedAt }]) => ({
                name: posix.basename(path),
                sizeBytes,
                modifiedAt,
            }))
    }

    async hasFile(path: string): Promise<boolean> {
        return this.files.has(path)
    }

    async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
        const file = this.getFile(sourcePath)
        this.files.delete(sourcePath)
        this.files.set(destinationPath, file)
    }

    async deleteFile(path: string): Promise<void> {
        this.files.delete(path)
    }

    async readText(path: string): Promise<string> {
        return this.getFile(path).text
    }

    async writeText(path: string, text: string): Promise<void> {
        this.addFile(path, { text, sizeBytes: Buffer.byteLength(text) })
    }

    async getFreeBytes(): Promise<number> {
        return this.freeBytes
    }

    private getFile(path: string): FakeFile {
        const file = this.files.get(path)
        if (!file) {
            throw new Error(`ENOENT: no file at path ${path}`)
        }
        return file
    }
}
