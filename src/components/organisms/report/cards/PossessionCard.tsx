import sumBy from 'lodash/sumBy'
import type { JSX } from 'react'
import { summarizePossession } from '@/statistics'
import { FigureList } from '../figures/FigureList'
import { BALLS_LOST, BALLS_PLAYED, createTimeShareFigure } from '../figures/possessionFigures'
import type { SectionCardProps } from '../reportSubject'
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
