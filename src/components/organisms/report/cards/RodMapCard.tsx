import type { JSX } from 'react'
import type { SectionCardProps } from '../reportSubject'
import { SubjectRodMap } from '../SubjectRodMap'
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
