import pickBy from 'lodash/pickBy'
import type { JSX } from 'react'
import { RodMap, type RodMapTeam } from '@/components/charts/RodMap'
import { summarizePossession } from '@/statistics'
import { useTheme } from '@/theme'
import { RODS } from '@/types'
import { getSubjectColor, type ReportSubject, type ReportSubjects } from './reportSubject'

export interface SubjectRodMapProps {
    allSubjects: ReportSubjects
    /** The others are dimmed. */
    subjects?: readonly ReportSubject[]
}

function describeRods({ label, counts }: ReportSubject): string {
    const { rods } = summarizePossession(counts)
    const parts = RODS.filter(rod => counts[rod]).map(
        rod => `${rod} played ${rods[rod].played} and lost ${rods[rod].lost}`,
    )
    return `${label}: ${parts.join(', ')}.`
}

/** The rod map of a report. The first subject's goal is on the left. */
export function SubjectRodMap({
    allSubjects,
    subjects = allSubjects,
}: SubjectRodMapProps): JSX.Element {
    const theme = useTheme()

    function createTeam(subject: ReportSubject | undefined): RodMapTeam {
        if (!subject) {
            return { color: theme.colors.neutral, rods: {}, isDimmed: true }
        }
        const { rods } = summarizePossession(subject.counts)
        return {
            color: getSubjectColor(theme, subject),
            rods: pickBy(rods, (_balls, rod) => rod in subject.counts),
            isDimmed: !subjects.includes(subject),
        }
    }

    return (
        <RodMap
            description={`Balls on each rod. ${subjects.map(describeRods).join(' ')}`}
            teams={{ A: createTeam(allSubjects[0]), B: createTeam(allSubjects[1]) }}
        />
    )
}
