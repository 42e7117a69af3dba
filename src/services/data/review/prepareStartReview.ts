import { ANALYSIS_VERSION, type TrackAnalysis } from '@/analysis'
import { carryOverDecisions } from '@/services/data/analysis/carryOverDecisions'
import type { AppContext } from '@/services/data/appContext'
import type { Write } from '@/services/local/database'
import { countScore } from '@/statistics'
import type { GameSet } from '@/types'

export interface TrackingResult extends TrackAnalysis {
    buffer: ArrayBuffer
}

/** Replaces the set's events and keeps its decisions. `tracking` is null for a manual review. */
export async function prepareStartReview(
    { repositories: { sets, events, tracks } }: AppContext,
    set: GameSet,
    tracking: TrackingResult | null,
): Promise<Write> {
    const goals = carryOverDecisions(await events.listGoals(set.id), tracking?.goals ?? [], set)
    return [
        ...sets.prepareSave({
            ...set,
            status: 'review',
            failureReason: null,
            score: countScore(goals),
            analysisVersion: tracking ? ANALYSIS_VERSION : null,
            coverage: tracking?.coverage ?? null,
            breaks: tracking?.breaks ?? [],
        }),
        ...events.prepareSave(set.id, { possessions: tracking?.possessions ?? [], goals }),
        ...(tracking ? tracks.prepareSave(set.id, tracking.buffer) : tracks.prepareDelete(set.id)),
    ]
}
