import { v4 as createId } from 'uuid'
import type { AppContext } from '@/services/data/appContext'
import { attemptOptionalStep } from '@/services/data/attemptOptionalStep'
import { getVideoPath } from '@/services/data/recordings/filePaths'
import { validateVideo } from '@/services/data/recordings/validateVideo'
import { requireRecord } from '@/services/data/requireRecord'
import type { VideoInfo } from '@/services/device/ballTracker'
import { setSetupSchema } from '@/services/validation'
import type { GameSet, SetSetup } from '@/types'

export interface NewSet {
    setup: SetSetup
    /** A file in the video directory, just recorded or orphaned. */
    fileName: string
}

async function findSetOfVideo(context: AppContext, fileName: string): Promise<GameSet | undefined> {
    const { recordings, sets } = context.repositories
    const recording = (await recordings.list()).find(entry => entry.fileName === fileName)
    return recording && requireRecord(sets, (await sets.listIds({ recordingId: recording.id }))[0])
}

/**
 * Android cameras state the end of a recording as its time, which would put the parts of a split
 * video after later sets. The file's last change, less the duration, bounds the start.
 */
async function estimateStartTime(
    { services: { files } }: AppContext,
    fileName: string,
    { recordedAt, durationMs }: VideoInfo,
): Promise<number> {
    const entries = await files.listFiles(files.videoDirectory)
    const modifiedAt = entries.find(entry => entry.name === fileName)?.modifiedAt ?? Date.now()
    return recordedAt === null ? modifiedAt : Math.min(recordedAt, modifiedAt - durationMs)
}

/**
 * Creates a set in the status `calibrating`, or returns the one that `fileName` already has. After a
 * failure the file stays, as an orphaned video.
 */
export function createSet(context: AppContext, { setup, fileName }: NewSet): Promise<GameSet> {
    const { ballTracker, files } = context.services
    const { competitions, recordings, sets, preferences, commit } = context.repositories
    return context.runExclusive(async () => {
        const existingSet = await findSetOfVideo(context, fileName)
        if (existingSet) return existingSet

        const video = await ballTracker.probeVideo(getVideoPath(files, fileName))
        validateVideo(video)
        const { recordedAt, ...videoFields } = video
        const recording = { ...videoFields, id: createId(), fileName, hasDoneSet: false }
        // A remembered setup may name a match that has been deleted since.
        const match = setup.competitionId ? await competitions.load(setup.competitionId) : undefined
        const set: GameSet = {
            ...setSetupSchema.parse(setup),
            id: createId(),
            competitionId: match?.kind === 'match' ? match.id : null,
            recordedAt: Math.round(await estimateStartTime(context, fileName, video)),
            status: 'calibrating',
            recordingId: recording.id,
            startMs: 0,
            endMs: recording.durationMs,
            corners: null,
            calibrationMs: 0,
            ballHint: null,
            failureReason: null,
            score: { A: 0, B: 0 },
            analysisVersion: null,
            coverage: null,
            breaks: [],
        }
        await commit([recordings.prepareSave(recording), sets.prepareSave(set)])
        await attemptOptionalStep(() => preferences.save({ lastSetup: setup }))
        return set
    })
}
