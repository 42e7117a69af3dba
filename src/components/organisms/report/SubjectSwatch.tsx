import type { JSX } from 'react'
import { TeamSwatch } from '@/components/atoms/TeamSwatch'
import type { ReportSubject } from './reportSubject'

export interface SubjectSwatchProps {
    subject: Pick<ReportSubject, 'color'>
}

export function SubjectSwatch({ subject }: SubjectSwatchProps): JSX.Element | null {
    return subject.color && <TeamSwatch color={subject.color} />
}
