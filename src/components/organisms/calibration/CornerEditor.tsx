import type { JSX } from 'react'
import type { Margins } from '@/components/organisms/video/frameLayout'
import type { CalibrationState } from '@/hooks/calibration/useCalibration'
import { COLOR_LABELS } from '@/utils/labels'
import { FrameEditor, HANDLE_MARGINS } from './FrameEditor'
import { TableOutline } from './TableOutline'

/** For each corner, the side whose goal line it ends. */
const CORNER_SIDES = ['A', 'B', 'B', 'A'] as const

export interface CornerEditorProps {
    calibration: CalibrationState
    margins?: Margins
}

export function CornerEditor({
    calibration,
    margins = HANDLE_MARGINS,
}: CornerEditorProps): JSX.Element {
    const { set, frame, aspectRatio, draft, handles, validity } = calibration
    return (
        <FrameEditor
            {...handles}
            uri={frame.uri}
            aspectRatio={aspectRatio}
            points={draft.corners}
            margins={margins}
            isInvalid={validity !== 'ok'}
            getPointLabel={index =>
                `Corner ${index + 1}, at ${COLOR_LABELS[set.teams[CORNER_SIDES[index]].color]}’s goal`
            }
            renderLayer={(frameRect, viewport) => (
                <TableOutline
                    corners={draft.corners}
                    livePoints={handles.livePoints}
                    teams={set.teams}
                    frame={frameRect}
                    viewport={viewport}
                    topMargin={margins.top}
                />
            )}
        />
    )
}
