import { eq } from 'drizzle-orm'
import { createDelete, createUpsert, type Database, type Write } from '@/services/local/database'
import { tracks } from '@/services/local/schema'

/** Holds a set's track in the format that `BallTracker.start` returns. */
export interface TrackRepository {
    load(setId: string): Promise<ArrayBuffer | undefined>
    prepareSave(setId: string, buffer: ArrayBuffer): Write
    prepareDelete(setId: string): Write
}

export function createTrackRepository(database: Database): TrackRepository {
    const prepareUpsert = createUpsert(database, tracks)

    return {
        async load(setId) {
            const rows = await database.select().from(tracks).where(eq(tracks.setId, setId))
            // The driver may return a view into a larger buffer.
            return rows.at(0)?.frames.slice().buffer
        },
        prepareSave: (setId, buffer) => prepareUpsert({ setId, frames: new Uint8Array(buffer) }),
        prepareDelete: createDelete(database, tracks.setId),
    }
}
