import type { JSX } from 'react'
import type { SectionCardProps } from '@/components/organisms/report/reportSubject'
import { SubjectRodMap } from '@/components/organisms/report/SubjectRodMap'
import { ReportCard } from './ReportCard'

export function RodMapCard({
    subjects,
    allSubjects,
}: Pick<SectionCardProps, 'subjects' | 'allSubjects'>): JSX.Element {
    return (
        <ReportCard title="Rod by rod" accessory="Balls played">
            <SubjectRodMap subjects={subjects} allSubjects={allSubjects} />
        </ReportCard>
    )
}
