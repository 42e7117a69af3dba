import { randomUUID } from 'node:crypto'
import fs from 'node:fs/promises'
import path from 'node:path'
import type { Readable } from 'node:stream'
import type { FileEntry } from '@/services/device/fileStore'
import { CACHE_DIRECTORY, PICKER_DIRECTORY, VIDEO_DIRECTORY } from '../devicePaths'

// npm runs every script in the repository's root.
export const SAMPLE_VIDEO_PATH = path.resolve('dev/sample/sample-set.mp4')
const DEVICES_DIRECTORY = path.resolve('.preview/devices')

const DEVICE_ID_PATTERN = /^[0-9a-f-]{36}$/

export class ForbiddenPathError extends Error {}

/** The files of one simulated phone. Its methods take paths as the app sees them. */
export class DeviceStorage {
    private readonly rootDirectory: string

    constructor(deviceId: string) {
        if (!DEVICE_ID_PATTERN.test(deviceId)) {
            throw new ForbiddenPathError(`deviceId ${deviceId} is not a UUID`)
        }
        this.rootDirectory = path.join(DEVICES_DIRECTORY, deviceId)
    }

    resolvePath(devicePath: string): string {
        const hostPath = path.join(this.rootDirectory, devicePath)
        if (!hostPath.startsWith(this.rootDirectory + path.sep)) {
            throw new ForbiddenPathError(`path ${devicePath} is outside the device's storage`)
        }
        return hostPath
    }

    async createDirectories(): Promise<void> {
        for (const directory of [VIDEO_DIRECTORY, CACHE_DIRECTORY, PICKER_DIRECTORY]) {
            await fs.mkdir(this.resolvePath(directory), { recursive: true })
        }
    }

    async listFiles(directory: string): Promise<FileEntry[]> {
        const names = await fs.readdir(this.resolvePath(directory))
        return Promise.all(
            names.map(async name => {
                const stats = await fs.stat(this.resolvePath(`${directory}/${name}`))
                return { name, sizeBytes: stats.size, modifiedAt: Math.round(stats.mtimeMs) }
            }),
        )
    }

    hasFile(devicePath: string): Promise<boolean> {
        return fs.access(this.resolvePath(devicePath)).then(
            () => true,
            () => false,
        )
    }

    /** Writes atomically, so that a reload in mid-request leaves the previous content. */
    async writeFile(devicePath: string, content: Readable | Uint8Array): Promise<void> {
        const hostPath = this.resolvePath(devicePath)
        const temporaryPath = this.resolvePath(`${randomUUID()}.tmp`)
        await fs.mkdir(path.dirname(hostPath), { recursive: true })
        try {
            await fs.writeFile(temporaryPath, content)
            await fs.rename(temporaryPath, hostPath)
        } finally {
            await fs.rm(temporaryPath, { force: true })
        }
    }

    copySampleVideo(devicePath: string): Promise<void> {
        return fs.copyFile(SAMPLE_VIDEO_PATH, this.resolvePath(devicePath))
    }

    moveFile(sourcePath: string, destinationPath: string): Promise<void> {
        return fs.rename(this.resolvePath(sourcePath), this.resolvePath(destinationPath))
    }

    deleteFile(devicePath: string): Promise<void> {
        return fs.rm(this.resolvePath(devicePath), { force: true })
    }

    deleteAll(): Promise<void> {
        return fs.rm(this.rootDirectory, { recursive: true, force: true, maxRetries: 3 })
    }
}
