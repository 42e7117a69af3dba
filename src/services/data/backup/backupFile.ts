import type { ZodType } from 'zod'
import { AppError } from '@/services/appError'
import { mapInBatches } from '@/services/data/mapInBatches'
import type { SetRecord } from '@/types'
import {
    BACKUP_FORMAT,
    BACKUP_VERSION,
    backupHeaderSchema,
    backupRecordSchema,
    backupSchema,
} from './backupSchema'
import type { Library } from './library'
import { decodePossession, encodePossession } from './possessionRow'
import { validateLibrary, validateRecord } from './validateLibrary'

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

function assertSupported(json: unknown): void {
    const header = backupHeaderSchema.safeParse(json)
    if (!header.success) {
        throw new AppError('backupForeign', `the file lacks format=${BACKUP_FORMAT} or a version`)
    }
    if (header.data.version > BACKUP_VERSION) {
        throw new AppError('backupTooNew', `version=${header.data.version} > ${BACKUP_VERSION}`)
    }
}

function parseContent<Content>(schema: ZodType<Content>, json: unknown): Content {
    const result = schema.safeParse(json)
    if (!result.success) {
        const [{ path, message }] = result.error.issues
        throw new AppError('backupDamaged', `${path.join('.')}: ${message}`)
    }
    return result.data
}

function parseRecord(json: unknown): SetRecord {
    const { set, goals, possessions } = parseContent(backupRecordSchema, json)
    const record = { set, goals, possessions: possessions.map(decodePossession) }
    validateRecord(record)
    return record
}

/** Rejects with an `AppError` whose code names the cause. */
export async function parseBackup(text: string): Promise<Backup> {
    const json = parseJson(text)
    assertSupported(json)
    const { createdAt, players, competitions, records } = parseContent(backupSchema, json)
    const library = { players, competitions, records: await mapInBatches(records, parseRecord) }
    validateLibrary(library)
    return { ...library, createdAt }
}
