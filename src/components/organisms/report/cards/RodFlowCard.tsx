import type { JSX } from 'react'
import { SectionLabel } from '@/components/atoms/SectionLabel'
import { ChipGroup } from '@/components/molecules/ChipGroup'
import { FigureList } from '@/components/organisms/report/figures/FigureList'
import {
    createLossFigures,
    createOriginFigures,
    RODS_FROM_FRONT,
} from '@/components/organisms/report/figures/possessionFigures'
import type { SectionCardProps } from '@/components/organisms/report/reportSubject'
import { useLayout } from '@/hooks/useLayout'
import { ROD_LABELS, SHORT_ROD_LABELS } from '@/utils/labels'
import { ReportCard } from './ReportCard'

/** How the chosen rod got its balls, and where it lost them to. */
export function RodFlowCard({
    subjects,
    allSubjects,
    filters,
    onFiltersChange,
}: SectionCardProps): JSX.Element {
    const labels = useLayout().isNarrow ? SHORT_ROD_LABELS : ROD_LABELS
    return (
        <ReportCard title="Won and lost">
            <ChipGroup
                label="Rod"
                options={RODS_FROM_FRONT.map(rod => ({ value: rod, label: labels[rod] }))}
                value={filters.rod}
                onChange={rod => onFiltersChange({ rod })}
            />
            <SectionLabel>How the ball came</SectionLabel>
            <FigureList
                figures={createOriginFigures(filters.rod)}
                subjects={subjects}
                allSubjects={allSubjects}
                emptyText="This rod never had the ball."
            />
            <SectionLabel>Where it was lost to</SectionLabel>
            <FigureList
                figures={createLossFigures(filters.rod)}
                subjects={subjects}
                allSubjects={allSubjects}
                emptyText="This rod lost no ball."
            />
        </ReportCard>
    )
}
