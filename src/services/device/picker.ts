export interface PickedFile {
    status: 'picked'
    /** A temporary copy that the app owns and may move; never the user's original. */
    path: string
    sizeBytes: number
}

export type VideoPickResult = PickedFile | { status: 'cancelled' } | { status: 'denied' }
export type DocumentPickResult = PickedFile | { status: 'cancelled' }

export interface Picker {
    pickVideo(): Promise<VideoPickResult>
    pickDocument(): Promise<DocumentPickResult>
    /** Deletes every temporary copy that a pick left behind, also in an earlier run. */
    deleteCopies(): Promise<void>
}
