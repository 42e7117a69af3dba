import { v4 as createId } from 'uuid'
import { analyzeTrack, Track } from '@/analysis'
import { getErrorCode } from '@/services/appError'
import type { AppContext } from '@/services/data/appContext'
import { prepareStartReview } from '@/services/data/review/prepareStartReview'
import { requireSet, UNFINISHED_STATUSES } from '@/services/data/sets/requireSet'
import { FAILURE_REASONS, type GameSet } from '@/types'
import { trackBall } from './trackBall'

/** `calibrating` means that the analysis was cancelled. */
export type AnalysisOutcome = Pick<GameSet, 'status' | 'failureReason'>

const CANCELLED: AnalysisOutcome = { status: 'calibrating', failureReason: null }

function saveStatus(context: AppContext, setId: string, status: AnalysisOutcome): Promise<GameSet> {
    const { sets, commit } = context.repositories
    return context.runExclusive(async () => {
        const set = { ...(await requireSet(context, setId, UNFINISHED_STATUSES)), ...status }
        await commit([sets.prepareSave(set)])
        return set
    })
}

async function runAnalysis(context: AppContext, set: GameSet): Promise<AnalysisOutcome> {
    const buffer = await trackBall(context, set)
    const analysis = analyzeTrack(Track.fromBuffer(buffer), { createId })
    if (analysis.status === 'failed') {
        return saveStatus(context, set.id, { status: 'failed', failureReason: 'ballNotFound' })
    }
    return context.runExclusive(async () => {
        const currentSet = await requireSet(context, set.id, UNFINISHED_STATUSES)
        await context.repositories.commit([
            await prepareStartReview(context, currentSet, { ...analysis, buffer }),
        ])
        return { status: 'review', failureReason: null }
    })
}

/** Stores a failure that a retry would repeat, and rethrows any other. */
async function handleFailure(
    context: AppContext,
    setId: string,
    error: unknown,
): Promise<AnalysisOutcome> {
    const code = getErrorCode(error)
    const failureReason = FAILURE_REASONS.find(reason => reason === code)
    if (failureReason) {
        return saveStatus(context, setId, { status: 'failed', failureReason })
    }
    await saveStatus(context, setId, CANCELLED)
    if (code !== 'cancelled') throw error
    return CANCELLED
}

/** Tracks the ball in a calibrated set, and stores the track and its events in one transaction. */
export function analyzeSet(context: AppContext, setId: string): Promise<AnalysisOutcome> {
    return context.runOnce(`analyzeSet:${setId}`, async () => {
        context.analyzingSetIds.add(setId)
        try {
            const set = await saveStatus(context, setId, {
                status: 'analyzing',
                failureReason: null,
            })
            const { status, failureReason } = await runAnalysis(context, set).catch(error =>
                handleFailure(context, setId, error),
            )
            return { status, failureReason }
        } finally {
            context.analyzingSetIds.delete(setId)
        }
    })
}
