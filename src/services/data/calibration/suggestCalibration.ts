import { isSameView } from '@/analysis'
import type { AppContext } from '@/services/data/appContext'
import { attemptOptionalStep } from '@/services/data/attemptOptionalStep'
import { requireSetVideo } from '@/services/data/recordings/loadSetVideo'
import { requireSet } from '@/services/data/sets/requireSet'
import type { CornerSuggestion } from '@/services/device/ballTracker'
import type { Corners } from '@/types'
import type { FrameRequest } from './loadFrame'

export interface CalibrationSuggestion extends CornerSuggestion {
    /** The corners of the last calibration, if the camera's view has not changed since. */
    lastCorners: Corners | null
}

export async function suggestCalibration(
    context: AppContext,
    { setId, tMs }: FrameRequest,
): Promise<CalibrationSuggestion> {
    const video = await requireSetVideo(context, await requireSet(context, setId))
    const suggestion = await context.services.ballTracker.suggestCorners(video.path, tMs)
    const last = (await attemptOptionalStep(context.repositories.preferences.load))?.lastCalibration
    const isReusable = last && isSameView(last.viewSignature, suggestion.viewSignature)
    return { ...suggestion, lastCorners: isReusable ? last.corners : null }
}
