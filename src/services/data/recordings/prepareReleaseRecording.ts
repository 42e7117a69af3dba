import type { AppContext } from '@/services/data/appContext'
import { requireRecord } from '@/services/data/requireRecord'
import type { Write } from '@/services/local/database'
import type { GameSet } from '@/types'

/**
 * Prepares the deletion of the set's recording, unless another set still needs it. Commit it after
 * the write that removes the set's reference, then call `cleanUpFiles`.
 */
export async function prepareReleaseRecording(
    { repositories: { sets, recordings } }: AppContext,
    { id, recordingId }: GameSet,
    reason: 'done' | 'deleted',
): Promise<Write> {
    if (recordingId === null) return []
    const recording = await requireRecord(recordings, recordingId)
    const setIds = await sets.listIds({ recordingId })
    if (setIds.every(setId => setId === id)) return recordings.prepareDelete(recording.fileName)
    return reason === 'done' ? recordings.prepareSave({ ...recording, hasDoneSet: true }) : []
}
