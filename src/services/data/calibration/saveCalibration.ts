import { alignGoals } from '@/analysis'
import { AppError } from '@/services/appError'
import type { AppContext } from '@/services/data/appContext'
import { attemptOptionalStep } from '@/services/data/attemptOptionalStep'
import { requireSet, UNFINISHED_STATUSES } from '@/services/data/sets/requireSet'
import { cornersSchema } from '@/services/validation'
import { countScore } from '@/statistics'
import type { BallHint, Corners, GameSet, Goal, TimeRange } from '@/types'

/** `startMs` and `endMs` trim the set within its recording. */
export interface CalibrationUpdate extends TimeRange {
    setId: string
    corners: Corners
    calibrationMs: number
    ballHint: BallHint | null
    /** From the suggestion. With it, the corners are offered again for the same view. */
    viewSignature?: number[]
}

/** A detected goal's team follows from the goal mapping, so a swap voids its confirmation. */
function reopenAfterSwap(goals: Goal[], set: GameSet, corners: Corners): Goal[] {
    const isSwapped = set.corners !== null && alignGoals(corners, set.corners) !== corners
    return goals.map(goal =>
        isSwapped && goal.source === 'detected' && goal.state === 'confirmed'
            ? { ...goal, state: 'pending' }
            : goal,
    )
}

/** Sets the status to `calibrating`. Goals stay, for the next analysis to match. */
export function saveCalibration(context: AppContext, update: CalibrationUpdate): Promise<void> {
    const { sets, events, preferences, commit } = context.repositories
    const { setId, startMs, endMs, calibrationMs, ballHint, viewSignature } = update
    return context.runExclusive(async () => {
        if (!(startMs >= 0 && startMs < endMs)) {
            throw new AppError('invalidInput', `startMs=${startMs}, endMs=${endMs} is no range`)
        }
        const corners = cornersSchema.parse(update.corners)
        const set = await requireSet(context, setId, UNFINISHED_STATUSES)
        const goals = reopenAfterSwap(await events.listGoals(setId), set, corners)
        await commit([
            sets.prepareSave({
                ...set,
                corners,
                startMs,
                endMs,
                calibrationMs,
                ballHint,
                recordedAt: set.recordedAt + Math.round(startMs - set.startMs),
                score: countScore(goals),
                status: 'calibrating',
                failureReason: null,
            }),
            ...goals.map(goal => events.prepareSaveGoal(setId, goal)),
        ])
        if (viewSignature) {
            await attemptOptionalStep(() =>
                preferences.save({ lastCalibration: { corners, viewSignature } }),
            )
        }
    })
}
