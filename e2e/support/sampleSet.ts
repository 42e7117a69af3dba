import { randomUUID } from 'node:crypto'
import { createReadStream } from 'node:fs'
import { analyzeTrack, type Track } from '@/analysis'
import type { AppContext } from '@/services/data/appContext'
import { prepareSaveRecord } from '@/services/data/sets/prepareSaveRecord'
import type { GameSet, Goal, SetRecord, SetStatus } from '@/types'
import { VIDEO_DIRECTORY } from '../../dev/preview/devicePaths'
import type { DeviceStorage } from '../../dev/preview/server/deviceStorage'
import { createLoopedTrack } from '../../dev/sample/loopedTrack'
import { SAMPLE_CORNERS, SAMPLE_DURATION_MS } from '../../dev/sample/sampleTrack'
import { buildTeams, gameSetFactory, playerFactory, recordingFactory } from '../../test/factories'
import { createSampleVariant } from './videos'

export const SAMPLE_PLAYERS = [
    playerFactory.build({ id: 'ana', name: 'Ana' }),
    playerFactory.build({ id: 'ben', name: 'Ben' }),
]

export interface SampleSetOptions {
    /** How often the 45-second sample repeats. Each repetition has one goal for each team. */
    loopCount?: number
    set?: Partial<GameSet>
    /** Replaces the goals that analysis proposes. */
    editGoals?: (goals: Goal[]) => Goal[]
}

function buildRecord(set: GameSet, track: Track): SetRecord {
    if (set.status !== 'review' && set.status !== 'done') {
        const unanalyzedSet = { ...set, analysisVersion: null, coverage: null }
        return { set: unanalyzedSet, possessions: [], goals: [] }
    }
    const { possessions, goals, breaks, coverage } = analyzeTrack(track, { createId: randomUUID })
    const state = set.status === 'done' ? 'confirmed' : 'pending'
    return {
        set: { ...set, breaks, coverage },
        possessions,
        goals: goals.map(goal => ({ ...goal, state })),
    }
}

/** Stores Ana against Ben on the sample video, with its exact track in place of a tracker run. */
export async function saveSampleSet(
    context: AppContext,
    storage: DeviceStorage,
    status: SetStatus,
    { loopCount = 1, set: overrides, editGoals = goals => goals }: SampleSetOptions,
): Promise<SetRecord> {
    const { players, recordings, tracks, commit } = context.repositories
    const durationMs = SAMPLE_DURATION_MS * loopCount
    const recording = recordingFactory.build({ durationMs, widthPx: 1280, heightPx: 720 })
    const hasVideo = status !== 'done'
    const set: GameSet = {
        ...gameSetFactory.build(),
        status,
        teams: buildTeams(['ana'], ['ben']),
        recordedAt: Date.now(),
        recordingId: hasVideo ? recording.id : null,
        endMs: durationMs,
        corners: status === 'calibrating' ? null : SAMPLE_CORNERS,
        failureReason: status === 'failed' ? 'ballNotFound' : null,
        ...overrides,
    }
    const track = createLoopedTrack(loopCount)
    const record = buildRecord(set, track)
    record.goals = editGoals(record.goals)

    if (hasVideo) {
        const video = createReadStream(createSampleVariant(durationMs / 1000))
        await storage.writeFile(`${VIDEO_DIRECTORY}/${recording.fileName}`, video)
    }
    await commit([
        ...SAMPLE_PLAYERS.map(player => players.prepareSave(player)),
        hasVideo ? recordings.prepareSave(recording) : [],
        prepareSaveRecord(context, record),
        status === 'review' ? tracks.prepareSave(set.id, track.toBuffer()) : [],
    ])
    return record
}
