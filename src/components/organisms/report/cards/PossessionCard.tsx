import sumBy from 'lodash/sumBy'
import type { JSX } from 'react'
import { FigureList } from '@/components/organisms/report/figures/FigureList'
import {
    BALLS_LOST,
    BALLS_PLAYED,
    createTimeShareFigure,
} from '@/components/organisms/report/figures/possessionFigures'
import type { SectionCardProps } from '@/components/organisms/report/reportSubject'
import { summarizePossession } from '@/statistics'
import { ReportCard } from './ReportCard'

export function PossessionCard({ subjects, allSubjects }: SectionCardProps): JSX.Element {
    const totalHeldMs = sumBy(allSubjects, ({ counts }) => summarizePossession(counts).heldMs)
    const timeShare = allSubjects.length > 1 ? [createTimeShareFigure(totalHeldMs)] : []
    return (
        <ReportCard title="On the ball">
            <FigureList
                figures={[BALLS_PLAYED, ...timeShare, BALLS_LOST]}
                subjects={subjects}
                allSubjects={allSubjects}
            />
        </ReportCard>
    )
}
