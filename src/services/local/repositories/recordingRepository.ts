import { eq } from 'drizzle-orm'
import {
    createDelete,
    createUpsert,
    type Database,
    prepareWrite,
    type Write,
} from '@/services/local/database'
import { pendingFileDeletions, recordings } from '@/services/local/schema'
import type { Recording } from '@/types'

export interface RecordingRepository {
    load(id: string): Promise<Recording | undefined>
    list(): Promise<Recording[]>
    listPendingDeletions(): Promise<string[]>
    prepareSave(recording: Recording): Write
    /** Deletes the recording of `fileName`, if there is one, and queues the file for deletion. */
    prepareDelete(fileName: string): Write
    prepareCompleteDeletion(fileName: string): Write
}

export function createRecordingRepository(database: Database): RecordingRepository {
    return {
        load: async id =>
            (await database.select().from(recordings).where(eq(recordings.id, id))).at(0),
        list: () => database.select().from(recordings),
        listPendingDeletions: async () =>
            (await database.select().from(pendingFileDeletions)).map(row => row.fileName),
        prepareSave: createUpsert(database, recordings),
        prepareDelete: fileName => [
            ...prepareWrite(database.delete(recordings).where(eq(recordings.fileName, fileName))),
            ...prepareWrite(
                database.insert(pendingFileDeletions).values({ fileName }).onConflictDoNothing(),
            ),
        ],
        prepareCompleteDeletion: createDelete(database, pendingFileDeletions.fileName),
    }
}
