import type { AppContext } from '@/services/data/appContext'
import { getFramePath } from '@/services/data/recordings/filePaths'
import { requireSetVideo } from '@/services/data/recordings/loadSetVideo'
import { requireSet } from '@/services/data/sets/requireSet'

export interface FrameRequest {
    setId: string
    tMs: number
}

/** Returns the URI of an image of the frame at `tMs`. */
export async function loadFrame(
    context: AppContext,
    { setId, tMs }: FrameRequest,
): Promise<string> {
    const { ballTracker, files } = context.services
    const video = await requireSetVideo(context, await requireSet(context, setId))
    const framePath = getFramePath(files, video.id, tMs)
    await ballTracker.extractFrame(video.path, tMs, framePath)
    return files.getDisplayUri(framePath)
}
