import { AppError } from '../../appError'
import {
    BACKUP_FORMAT,
    BACKUP_VERSION,
    type BackupFile,
    backupHeaderSchema,
    backupSchema,
} from './backupSchema'
import type { Library } from './library'
import { decodePossession, encodePossession } from './possessionRow'
import { validateLibrary } from './validateLibrary'

/** The file is held in memory as one string. The limit is about 8,000 sets. */
export const MAX_BACKUP_MEGABYTES = 100

export interface Backup extends Library {
    /** Epoch milliseconds. */
    createdAt: number
}

export function assertBackupSize(sizeBytes: number): void {
    if (sizeBytes > MAX_BACKUP_MEGABYTES * 1e6) {
        throw new AppError('backupTooLarge', `sizeBytes=${sizeBytes} > ${MAX_BACKUP_MEGABYTES} MB`)
    }
}

export function serializeBackup({ createdAt, players, competitions, records }: Backup): string {
    const file = {
        format: BACKUP_FORMAT,
        version: BACKUP_VERSION,
        createdAt,
        players,
        competitions,
        records: records.map(({ set, goals, possessions }) => ({
            set,
            goals,
            possessions: possessions.map(encodePossession),
        })),
    }
    return JSON.stringify(file)
}

function parseJson(text: string): unknown {
    try {
        // trimStart also removes a byte order mark.
        return JSON.parse(text.trimStart())
    } catch (error) {
        const code = text.includes(`"${BACKUP_FORMAT}"`) ? 'backupDamaged' : 'backupForeign'
        throw new AppError(code, `the file is not JSON: ${error}`)
    }
}

function parseFile(text: string): BackupFile {
    const json = parseJson(text)
    const header = backupHeaderSchema.safeParse(json)
    if (!header.success) {
        throw new AppError('backupForeign', `the file lacks format=${BACKUP_FORMAT} or a version`)
    }
    if (header.data.version > BACKUP_VERSION) {
        throw new AppError('backupTooNew', `version=${header.data.version} > ${BACKUP_VERSION}`)
    }
    const file = backupSchema.safeParse(json)
    if (!file.success) {
        const [{ path, message }] = file.error.issues
        throw new AppError('backupDamaged', `${path.join('.')}: ${message}`)
    }
    return file.data
}

/** Throws an `AppError` whose code names the cause. */
export function parseBackup(text: string): Backup {
    const { createdAt, players, competitions, records: encodedRecords } = parseFile(text)
    const records = encodedRecords.map(record => ({
        ...record,
        possessions: record.possessions.map(decodePossession),
    }))
    const backup = { createdAt, players, competitions, records }
    validateLibrary(backup)
    return backup
}
