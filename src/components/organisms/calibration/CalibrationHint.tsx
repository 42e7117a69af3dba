import type { JSX } from 'react'
import type { CornerValidity } from '@/analysis'
import { AppText } from '@/components/atoms/AppText'
import type { CornerSource } from '@/hooks/calibration/useCornerDraft'

const SOURCE_HINTS: Record<CornerSource, string> = {
    searching: 'Looking for the table…',
    suggested: 'Drag each handle onto a corner of the playfield floor',
    lastCalibration: 'Same view as last time. Check the corners and the goals',
    edited: 'The dashed lines should follow the rods, in their teams’ colors',
}

const PROBLEMS: Record<Exclude<CornerValidity, 'ok'>, string> = {
    crossed: 'The outline is crossed. Move each handle to its own corner',
    tooSmall: 'The outline is too small. Drag the handles out to the corners',
}

export interface CalibrationHintProps {
    source: CornerSource
    validity: CornerValidity
}

/** What to do next, or why the outline cannot be analyzed. */
export function CalibrationHint({ source, validity }: CalibrationHintProps): JSX.Element {
    return (
        <AppText
            aria-live="polite"
            variant="bodyStrong"
            tone={validity === 'ok' ? 'text' : 'error'}
            maxFontSizeMultiplier={1.3}
        >
            {validity === 'ok' ? SOURCE_HINTS[source] : PROBLEMS[validity]}
        </AppText>
    )
}
