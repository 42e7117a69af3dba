import type { ErrorCode } from '@/services/appError'
import { MAX_BACKUP_MEGABYTES } from '@/services/data/backup/backupFile'

/** The `error` of every query and mutation. */
export interface StoreError {
    code: ErrorCode
    /** For developers; never shown. */
    detail: string
}

const MESSAGES: Record<ErrorCode, string> = {
    readFailed: 'This could not be loaded. Nothing is lost. Try again.',
    writeFailed: 'This could not be saved. Free up some storage and try again.',
    invalidInput: 'This could not be saved. Check what you entered and try again.',
    notFound: 'This has been deleted.',
    databaseTooNew: 'Your data was saved by a newer version of Fivebar. Update the app to open it.',
    libraryAccessDenied: 'Fivebar needs access to your photo library to import a video.',
    unreadableVideo: 'This video could not be read. The file may be damaged or incomplete.',
    unsupportedVideo: 'This phone cannot analyze this video format. Film with HDR turned off.',
    missingVideo: 'The video of this set is no longer on this phone.',
    videoTooShort: 'This video is too short. A set needs at least 20 seconds.',
    frameRateTooLow: 'This video has under 30 frames per second. Film at 60 to follow the ball.',
    videoTooLong: 'This video is longer than 2 hours. Trim it or film shorter parts.',
    videoTooLarge: 'This video is larger than 4K. Film in 1080p.',
    decoderLost: 'The analysis was interrupted. Your video is safe. Try again.',
    invalidRequest: 'The analysis could not start. Check the corners and try again.',
    cancelled: 'The analysis was canceled. Your video is safe.',
    wrongSetStatus: 'This set has changed in the meantime. Open it again from your sets.',
    goalsPending: 'Confirm or reject every goal first.',
    invalidSplitTime: 'Choose a moment between the start and the end of the set.',
    backupUnreadable: 'This file could not be opened as a Fivebar backup. Nothing was changed.',
    backupDamaged: 'This backup is damaged or incomplete. Nothing was changed.',
    backupForeign: 'This file is not a Fivebar backup. Nothing was changed.',
    backupTooNew: 'This backup is from a newer version of Fivebar. Update the app to restore it.',
    backupTooLarge: `A backup can be ${MAX_BACKUP_MEGABYTES} MB at most, and this one is larger.`,
    exportFailed: 'The file could not be shared. Free up some storage and try again.',
}

const FILMING_GUIDE_CODES: readonly ErrorCode[] = [
    'unreadableVideo',
    'unsupportedVideo',
    'videoTooShort',
    'frameRateTooLow',
    'videoTooLong',
    'videoTooLarge',
]

/** Accepts a hook's `error`, or whatever `unwrap()` threw. */
export function findErrorCode(error: unknown): ErrorCode | null {
    const code = typeof error === 'object' && error !== null && 'code' in error ? error.code : null
    return typeof code === 'string' && code in MESSAGES ? (code as ErrorCode) : null
}

export function getErrorMessage(error: unknown): string {
    const code = findErrorCode(error)
    return code ? MESSAGES[code] : 'Something went wrong. Nothing is lost. Try again.'
}

/** Whether the video itself was refused, so that the message should link to the filming guide. */
export function isRejectedVideo(error: unknown): boolean {
    const code = findErrorCode(error)
    return code !== null && FILMING_GUIDE_CODES.includes(code)
}
