import type { Counts, TempoScope } from '@/statistics'
import type { Theme } from '@/theme'
import type { Rod, TeamColor } from '@/types'

/** A team or a player whose statistics a report shows. */
export interface ReportSubject {
    /** Stands in sentences and on chips: a team's color in a set, otherwise the players' names. */
    label: string
    /** Null for a subject without a team color, which takes the accent. */
    color: TeamColor | null
    counts: Counts
}

/** One subject alone, or two that played each other. */
export type ReportSubjects = readonly [ReportSubject] | readonly [ReportSubject, ReportSubject]

/** A section's choices, which its cards and both panes share. */
export interface ReportFilters {
    /** The subject of a card that shows one at a time. */
    subjectIndex: number
    rod: Rod
    tempoScope: TempoScope
}

export interface SectionCardProps {
    /** The subjects that the card shows: all of the report's, or the one of its pane. */
    subjects: readonly ReportSubject[]
    allSubjects: ReportSubjects
    filters: ReportFilters
    onFiltersChange: (change: Partial<ReportFilters>) => void
}

/** False when none of the subjects' sets was tracked. */
export function hasRodStatistics(subjects: ReportSubjects): boolean {
    return subjects.some(({ counts }) => Object.keys(counts).length > 0)
}

export function getSubjectColor(theme: Theme, subject: Pick<ReportSubject, 'color'>): string {
    return subject.color ? theme.teamColors[subject.color] : theme.colors.accent
}

/** The colors of a map drawn from the view of `subject`, which takes side A. */
export function getMapColors(
    theme: Theme,
    subject: ReportSubject,
    allSubjects: ReportSubjects,
): Record<'A' | 'B', string> {
    const opponent = allSubjects.find(other => other !== subject)
    return {
        A: getSubjectColor(theme, subject),
        B: opponent ? getSubjectColor(theme, opponent) : theme.colors.neutral,
    }
}

export function getSelectedSubject({ subjects, filters }: SectionCardProps): ReportSubject {
    return subjects[filters.subjectIndex] ?? subjects[0]
}
