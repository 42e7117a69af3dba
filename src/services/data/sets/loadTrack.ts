import { Track } from '@/analysis'
import type { AppContext } from '@/services/data/appContext'

/** Returns null before analysis, after review, and for a set reviewed without tracking. */
export async function loadTrack(context: AppContext, setId: string): Promise<Track | null> {
    const buffer = await context.repositories.tracks.load(setId)
    return buffer ? Track.fromBuffer(buffer) : null
}
