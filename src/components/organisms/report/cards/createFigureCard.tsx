import type { ComponentType, JSX } from 'react'
import type { Figure } from '@/components/organisms/report/figures/figure'
import { FigureList } from '@/components/organisms/report/figures/FigureList'
import type { SectionCardProps } from '@/components/organisms/report/reportSubject'
import { ReportCard } from './ReportCard'

/** Returns a card that is a title and a list of figures; `emptyText` is as in `FigureList`. */
export function createFigureCard(
    title: string,
    figures: readonly Figure[],
    emptyText?: string,
): ComponentType<SectionCardProps> {
    return function FigureCard({ subjects, allSubjects }: SectionCardProps): JSX.Element {
        return (
            <ReportCard title={title}>
                <FigureList
                    figures={figures}
                    subjects={subjects}
                    allSubjects={allSubjects}
                    emptyText={emptyText}
                />
            </ReportCard>
        )
    }
}
