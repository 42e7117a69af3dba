import type { ShareRequest, ShareResult, Sharing } from '@/services/device/sharing'
import type { FakeFileStore } from './fakeFileStore'

export class FakeSharing implements Sharing {
    readonly requests: ShareRequest[] = []
    result: ShareResult = 'shared'
    private readonly files: FakeFileStore
    private captureCount = 0

    constructor(files: FakeFileStore) {
        this.files = files
    }

    async captureView(): Promise<string> {
        const path = `${this.files.cacheDirectory}/capture-${this.captureCount++}.png`
        this.files.addFile(path)
        return path
    }

    async openShareSheet(request: ShareRequest): Promise<ShareResult> {
        this.requests.push(request)
        return this.result
    }
}
