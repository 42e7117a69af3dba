import { AppError } from '@/services/appError'
import type { AppContext } from '@/services/data/appContext'
import { requireRecord } from '@/services/data/requireRecord'
import type { GameSet, Recording, TimeRange } from '@/types'
import { getVideoPath } from './filePaths'

export interface SetVideo extends Recording {
    path: string
    /** For a video player. */
    uri: string
    /** The file is gone, as after a transfer to another phone. */
    isMissing: boolean
    /** The number of unfinished sets that need the file, this one included. */
    setCount: number
    /** The unfinished set of this file that follows this one, or else its first other one. */
    nextSetId: string | null
    /** The part of the video that the set may cover without overlapping another set. */
    availableRange: TimeRange
}

/** Returns null for a done set. */
export async function loadSetVideo(
    { services: { files }, repositories: { recordings, sets } }: AppContext,
    { id, recordingId, startMs, endMs }: GameSet,
): Promise<SetVideo | null> {
    if (recordingId === null) return null
    const recording = await requireRecord(recordings, recordingId)
    const path = getVideoPath(files, recording.fileName)
    const setIds = await sets.listIds({ recordingId })
    const isSplit = setIds.length > 1 || recording.hasDoneSet
    return {
        ...recording,
        path,
        uri: files.getDisplayUri(path),
        isMissing: !(await files.hasFile(path)),
        setCount: setIds.length,
        nextSetId: setIds.length > 1 ? setIds[(setIds.indexOf(id) + 1) % setIds.length] : null,
        availableRange: isSplit ? { startMs, endMs } : { startMs: 0, endMs: recording.durationMs },
    }
}

export async function requireSetVideo(context: AppContext, set: GameSet): Promise<SetVideo> {
    const video = await loadSetVideo(context, set)
    if (video === null || video.isMissing) {
        throw new AppError('missingVideo', `set ${set.id} has no video file`)
    }
    return video
}
