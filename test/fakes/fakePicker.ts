import type {
    DocumentPickResult,
    PickedFile,
    Picker,
    VideoPickResult,
} from '@/services/device/picker'
import type { FakeFileStore } from './fakeFileStore'

/** Each pick is cancelled unless a test has queued its result. */
export class FakePicker implements Picker {
    isLibraryDenied = false
    private readonly files: FakeFileStore
    private readonly queuedVideos: PickedFile[] = []
    private readonly queuedDocuments: PickedFile[] = []
    private readonly copyPaths: string[] = []

    constructor(files: FakeFileStore) {
        this.files = files
    }

    queueVideo(sizeBytes = 1_000_000): PickedFile {
        const copy = this.createCopy('mp4', '', sizeBytes)
        this.queuedVideos.push(copy)
        return copy
    }

    queueDocument(text: string, sizeBytes = Buffer.byteLength(text)): PickedFile {
        const copy = this.createCopy('json', text, sizeBytes)
        this.queuedDocuments.push(copy)
        return copy
    }

    async pickVideo(): Promise<VideoPickResult> {
        if (this.isLibraryDenied) {
            return { status: 'denied' }
        }
        return this.queuedVideos.shift() ?? { status: 'cancelled' }
    }

    async pickDocument(): Promise<DocumentPickResult> {
        return this.queuedDocuments.shift() ?? { status: 'cancelled' }
    }

    async deleteCopies(): Promise<void> {
        const queuedPaths = [...this.queuedVideos, ...this.queuedDocuments].map(copy => copy.path)
        const pickedPaths = this.copyPaths.filter(path => !queuedPaths.includes(path))
        await Promise.all(pickedPaths.map(path => this.files.deleteFile(path)))
    }

    private createCopy(extension: string, text: string, sizeBytes: number): PickedFile {
        const path = `/picker/copy-${this.copyPaths.length}.${extension}`
        this.copyPaths.push(path)
        this.files.addFile(path, { text, sizeBytes })
        return { status: 'picked', path, sizeBytes }
    }
}
