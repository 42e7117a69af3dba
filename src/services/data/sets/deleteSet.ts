import type { AppContext } from '@/services/data/appContext'
import { cleanUpFiles } from '@/services/data/recordings/cleanUpFiles'
import { prepareReleaseRecording } from '@/services/data/recordings/prepareReleaseRecording'

/** Also deletes the video, unless another set needs it. Succeeds if the set is already gone. */
export function deleteSet(context: AppContext, setId: string): Promise<void> {
    const { sets, commit } = context.repositories
    return context.runExclusive(async () => {
        const set = await sets.load(setId)
        if (!set) return
        await commit([
            sets.prepareDelete(setId),
            await prepareReleaseRecording(context, set, 'deleted'),
        ])
        await cleanUpFiles(context)
    })
}
