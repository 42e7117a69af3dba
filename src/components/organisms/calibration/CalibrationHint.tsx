import type { JSX } from 'react'
import type { CornerValidity } from '@/analysis'
import { AppText } from '@/components/atoms/AppText'
import type { CalibrationState } from '@/hooks/calibration/useCalibration'
import type { CornerSource } from '@/hooks/calibration/useCornerDraft'

const SOURCE_HINTS: Record<CornerSource, string> = {
    searching: 'Looking for the table…',
    suggested: 'Drag the handles onto the floor’s corners, and check the goals',
    lastCalibration: 'Same view as last time. Check the corners and the goals',
    edited: 'Dashes should follow the rods. Swap if the goals are wrong',
}

const PROBLEMS: Record<Exclude<CornerValidity, 'ok'>, string> = {
    crossed: 'The outline is crossed. Move each handle to its own corner',
    tooSmall: 'The outline is too small. Drag the handles out to the corners',
}

export interface CalibrationHintProps {
    calibration: CalibrationState
}

function findProblem({ frame, validity }: CalibrationState): string | null {
    if (frame.error !== undefined) return 'This frame could not be loaded. Choose another one'
    return validity === 'ok' ? null : PROBLEMS[validity]
}

/** What to do next, or why the outline cannot be analyzed. */
export function CalibrationHint({ calibration }: CalibrationHintProps): JSX.Element {
    const problem = findProblem(calibration)
    return (
        <AppText
            aria-live="polite"
            variant="bodyStrong"
            tone={problem ? 'error' : 'text'}
            maxFontSizeMultiplier={1.3}
        >
            {problem ?? SOURCE_HINTS[calibration.draft.source]}
        </AppText>
    )
}
