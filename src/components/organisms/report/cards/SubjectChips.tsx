import truncate from 'lodash/truncate'
import type { JSX } from 'react'
import { ChipGroup } from '@/components/molecules/ChipGroup'
import type { SectionCardProps } from '@/components/organisms/report/reportSubject'

/** Two chips of this length fit side by side on a small phone. */
const MAX_LABEL_LENGTH = 15

/** Chooses the team of a card that shows one at a time. */
export function SubjectChips({
    subjects,
    filters,
    onFiltersChange,
}: SectionCardProps): JSX.Element | null {
    if (subjects.length === 1) {
        return null
    }
    return (
        <ChipGroup
            label="Team"
            options={subjects.map(({ label }, index) => ({
                value: index,
                label: truncate(label, { length: MAX_LABEL_LENGTH, omission: '…' }),
            }))}
            value={filters.subjectIndex}
            onChange={subjectIndex => onFiltersChange({ subjectIndex })}
        />
    )
}
