import type { JSX } from 'react'
import { AppText } from '@/components/atoms/AppText'
import { CLEARANCE_FIGURES } from '@/components/organisms/report/figures/defenseFigures'
import { FigureList } from '@/components/organisms/report/figures/FigureList'
import { RODS_FROM_FRONT } from '@/components/organisms/report/figures/possessionFigures'
import type { SectionCardProps } from '@/components/organisms/report/reportSubject'
import { type Clearances, getClearances } from '@/statistics'
import { formatCount, formatInteger } from '@/utils/formatNumber'
import { ReportCard } from './ReportCard'

function describeInterceptions({ interceptedBy }: Clearances): string {
    const parts = RODS_FROM_FRONT.filter(rod => interceptedBy[rod] > 0).map(
        rod => `${rod} (${formatInteger(interceptedBy[rod])})`,
    )
    return `Intercepted by their ${parts.join(', ')}`
}

/** One subject's clearances, as three bars that sum to the total. */
export function ClearanceCard({ subjects: [subject], allSubjects }: SectionCardProps): JSX.Element {
    const clearances = getClearances(subject.counts)
    const hasOpponent = allSubjects.length > 1
    return (
        <ReportCard
            title={hasOpponent ? `${subject.label} clearances` : 'Clearances'}
            subject={subject}
            accessory={
                <AppText
                    variant="figure"
                    aria-label={`${formatCount(clearances.total, 'clearance')} in total`}
                >
                    {formatInteger(clearances.total)}
                </AppText>
            }
        >
            <FigureList
                figures={CLEARANCE_FIGURES}
                subjects={[subject]}
                allSubjects={allSubjects}
            />
            {clearances.intercepted > 0 && (
                <AppText variant="caption" tone="muted">
                    {describeInterceptions(clearances)}
                </AppText>
            )}
        </ReportCard>
    )
}
