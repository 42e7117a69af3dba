import type { RefObject } from 'react'
import type { ViewInstance } from 'react-native'

export interface ShareRequest {
    title: string
    message?: string
    /** Files in the cache directory, all of `mimeType`. */
    filePaths: string[]
    mimeType: string
}

/** `unknown`: Android does not report whether the user completed or dismissed a share. */
export type ShareResult = 'shared' | 'cancelled' | 'unknown'

export interface Sharing {
    /** Renders the view to a PNG file in the cache directory and returns its path. */
    captureView(view: RefObject<ViewInstance | null>): Promise<string>
    openShareSheet(request: ShareRequest): Promise<ShareResult>
}
