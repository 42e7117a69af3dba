import pick from 'lodash/pick'
import { useState } from 'react'
import { useLivePoints } from '@/hooks/calibration/useLivePoints'
import type { DraggablePoints } from '@/hooks/calibration/usePointDrag'
import { type StillFrame, useStillFrame } from '@/hooks/calibration/useStillFrame'
import { type Action, useAction } from '@/hooks/useAction'
import { useSaveCalibrationMutation } from '@/store'
import type { Corners, GameSet, Point } from '@/types'

const FRAME_CENTER: readonly Point[] = [{ x: 0.5, y: 0.5 }]

export interface BallHintDraft {
    frame: StillFrame
    /** The ball's position, or empty while it is not marked on the frame that is shown. */
    points: readonly Point[]
    handles: DraggablePoints
    markBall: (point: Point) => void
    save: Action<[]>
}

/** The ball's position on a frame of the user's choice. `onSaved` starts the new analysis. */
export function useBallHint(set: GameSet, corners: Corners, onSaved: () => void): BallHintDraft {
    const [saveCalibration] = useSaveCalibrationMutation()
    // A set often starts with an empty table, whereas its middle has a ball in play.
    const frame = useStillFrame(set.id, set, (set.startMs + set.endMs) / 2)
    const [mark, setMark] = useState({ tMs: NaN, points: FRAME_CENTER })
    const livePoints = useLivePoints(mark.points)
    const markBall = (point: Point): void => setMark({ tMs: frame.frameMs, points: [point] })

    const save = useAction(async () => {
        await saveCalibration({
            ...pick(set, 'startMs', 'endMs', 'calibrationMs'),
            setId: set.id,
            corners,
            ballHint: { ...mark.points[0], tMs: mark.tMs },
        }).unwrap()
        onSaved()
    })

    return {
        frame,
        points: mark.tMs === frame.frameMs ? mark.points : [],
        handles: { livePoints, movePoint: (_index, point) => markBall(point) },
        markBall,
        save,
    }
}
