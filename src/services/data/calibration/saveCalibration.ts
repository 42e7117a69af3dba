import { AppError } from '../../appError'
import { cornersSchema } from '../../validation'
import type { AppContext } from '../appContext'
import { attemptOptionalStep } from '../attemptOptionalStep'
import { requireSet, UNFINISHED_STATUSES } from '../sets/requireSet'
import type { BallHint, Corners, TimeRange } from '@/types'

/** `startMs` and `endMs` trim the set within its recording. */
export interface CalibrationUpdate extends TimeRange {
    setId: string
    corners: Corners
    calibrationMs: number
    ballHint: BallHint | null
    /** From the suggestion. With it, the corners are offered again for the same view. */
    viewSignature?: number[]
}

/** Sets the status to `calibrating`. Goals stay, for the next analysis to match. */
export function saveCalibration(context: AppContext, update: CalibrationUpdate): Promise<void> {
    const { sets, preferences, commit } = context.repositories
    const { setId, startMs, endMs, calibrationMs, ballHint, viewSignature } = update
    return context.runExclusive(async () => {
        if (!(startMs >= 0 && startMs < endMs)) {
            throw new AppError('invalidInput', `startMs=${startMs}, endMs=${endMs} is no range`)
        }
        const corners = cornersSchema.parse(update.corners)
        const set = await requireSet(context, setId, UNFINISHED_STATUSES)
        await commit([
            sets.prepareSave({
                ...set,
                corners,
                startMs,
                endMs,
                calibrationMs,
                ballHint,
                status: 'calibrating',
                failureReason: null,
            }),
        ])
        if (viewSignature) {
            await attemptOptionalStep(() =>
                preferences.save({ lastCalibration: { corners, viewSignature } }),
            )
        }
    })
}
