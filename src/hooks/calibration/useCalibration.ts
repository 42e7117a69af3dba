import inRange from 'lodash/inRange'
import { type CornerValidity, orderCornersClockwise, validateCorners } from '@/analysis'
import { type Action, useAction } from '@/hooks/useAction'
import { useReplaceScreen } from '@/hooks/useReplaceScreen'
import type { SetVideo } from '@/services/data/recordings/loadSetVideo'
import { useSaveCalibrationMutation } from '@/store'
import type { GameSet, TimeRange } from '@/types'
import { type CornerDraft, useCornerDraft } from './useCornerDraft'
import { useLivePoints } from './useLivePoints'
import type { DraggablePoints } from './usePointDrag'
import { type StillFrame, useStillFrame } from './useStillFrame'
import { type Trim, useTrim } from './useTrim'

export interface CalibrationState {
    set: GameSet
    aspectRatio: number
    /** The part of the video that the set may cover. */
    bounds: TimeRange
    frame: StillFrame
    trim: Trim
    draft: CornerDraft
    handles: DraggablePoints
    validity: CornerValidity
    canAnalyze: boolean
    analyze: Action<[]>
}

/** A hint that led to a failure may be what caused it. */
function isHintUsable({ status, ballHint }: GameSet, { startMs, endMs }: TimeRange): boolean {
    return status !== 'failed' && ballHint !== null && inRange(ballHint.tMs, startMs, endMs)
}

/** All state of the Calibration screen. It lives above the layouts, so a rotation keeps it. */
export function useCalibration(set: GameSet, video: SetVideo): CalibrationState {
    const replaceScreen = useReplaceScreen()
    const [saveCalibration] = useSaveCalibrationMutation()
    const aspectRatio = video.widthPx / video.heightPx
    const bounds = video.availableRange
    const frame = useStillFrame(set.id, bounds, set.calibrationMs)
    const trim = useTrim(set, bounds)
    const draft = useCornerDraft(set, frame.frameMs)
    const livePoints = useLivePoints(draft.corners)
    const validity = validateCorners(draft.corners, aspectRatio)
    const hasFrame = frame.uri !== undefined && frame.error === undefined

    const analyze = useAction(async () => {
        await saveCalibration({
            ...trim.range,
            setId: set.id,
            corners: orderCornersClockwise(draft.corners),
            calibrationMs: frame.frameMs,
            ballHint: isHintUsable(set, trim.range) ? set.ballHint : null,
            viewSignature: draft.viewSignature,
        }).unwrap()
        replaceScreen('Analysis', set.id)
    })

    return {
        set,
        aspectRatio,
        bounds,
        frame,
        trim,
        draft,
        handles: { livePoints, movePoint: draft.moveCorner },
        validity,
        canAnalyze: validity === 'ok' && draft.source !== 'searching' && hasFrame,
        analyze,
    }
}
