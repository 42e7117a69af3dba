import { AppError } from '../../appError'
import type { AppContext } from '../appContext'
import { requireRecord } from '../requireRecord'
import { getVideoPath } from './filePaths'
import type { GameSet, Recording } from '@/types'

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
}

/** Returns null for a done set. */
export async function loadSetVideo(
    { services: { files }, repositories: { recordings, sets } }: AppContext,
    { id, recordingId }: GameSet,
): Promise<SetVideo | null> {
    if (recordingId === null) return null
    const recording = await requireRecord(recordings, recordingId)
    const path = getVideoPath(files, recording.fileName)
    const setIds = await sets.listIds({ recordingId })
    return {
        ...recording,
        path,
        uri: files.getDisplayUri(path),
        isMissing: !(await files.hasFile(path)),
        setCount: setIds.length,
        nextSetId: setIds.length > 1 ? setIds[(setIds.indexOf(id) + 1) % setIds.length] : null,
    }
}

export async function requireSetVideo(context: AppContext, set: GameSet): Promise<SetVideo> {
    const video = await loadSetVideo(context, set)
    if (video === null || video.isMissing) {
        throw new AppError('missingVideo', `set ${set.id} has no video file`)
    }
    return video
}
