import { ZodError } from 'zod'
import { TrackerError, type TrackerErrorCode } from './device/ballTracker'

export type ErrorCode =
    | TrackerErrorCode
    | 'readFailed'
    | 'invalidInput'
    | 'notFound'
    | 'databaseTooNew'
    | 'libraryAccessDenied'
    | 'missingVideo'
    | 'videoTooShort'
    | 'frameRateTooLow'
    | 'wrongSetStatus'
    | 'goalsPending'
    | 'invalidSplitTime'
    | 'backupUnreadable'
    | 'backupDamaged'
    | 'backupForeign'
    | 'backupTooNew'
    | 'backupTooLarge'
    | 'exportFailed'

/** A failure with a known cause. `message` is for developers; `code` selects the user's text. */
export class AppError extends Error {
    readonly code: ErrorCode

    constructor(code: ErrorCode, message: string) {
        super(message)
        this.name = 'AppError'
        this.code = code
    }
}

/** Returns null for an error whose cause is not known, such as one from the database. */
export function getErrorCode(error: unknown): ErrorCode | null {
    if (error instanceof AppError || error instanceof TrackerError) return error.code
    return error instanceof ZodError ? 'invalidInput' : null
}
