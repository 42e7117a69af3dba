import type { JSX } from 'react'
import { View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { useTheme } from '@/theme'
import { getSubjectColor, type ReportSubject } from '../reportSubject'
import type { Figure } from './figure'
import { FigureRow } from './FigureRow'

/** A single ball does not fill a bar. */
const MIN_FULL_AMOUNT = 3

export interface FigureListProps {
    figures: readonly Figure[]
    subjects: readonly ReportSubject[]
    /** The subjects whose amounts share the scale and the rows, so that two panes match. */
    allSubjects?: readonly ReportSubject[]
    /** Leaves out the figures that are zero for every subject, and stands in when none is left. */
    emptyText?: string
    isStatic?: boolean
}

/** Figures as bars, for one subject or two against each other. */
export function FigureList({
    figures,
    subjects,
    allSubjects = subjects,
    emptyText,
    isStatic,
}: FigureListProps): JSX.Element {
    const theme = useTheme()
    const shownFigures = figures.filter(
        ({ getValue }) =>
            emptyText === undefined || allSubjects.some(({ counts }) => getValue(counts).magnitude),
    )
    const amounts = figures
        .flatMap(({ getValue }) => allSubjects.map(({ counts }) => getValue(counts)))
        .filter(({ scale }) => scale === 'amount')
    const maxAmount = Math.max(MIN_FULL_AMOUNT, ...amounts.map(({ magnitude }) => magnitude))

    if (shownFigures.length === 0) {
        return <AppText tone="muted">{emptyText}</AppText>
    }
    return (
        <View>
            {shownFigures.map(figure => (
                <FigureRow
                    key={figure.label}
                    figure={figure}
                    isStatic={isStatic}
                    entries={subjects.map(subject => {
                        const value = figure.getValue(subject.counts)
                        return {
                            subjectLabel: subject.label,
                            value,
                            fraction: value.magnitude / (value.scale === 'ratio' ? 1 : maxAmount),
                            color: figure.isNeutral
                                ? theme.colors.neutral
                                : getSubjectColor(theme, subject),
                        }
                    })}
                />
            ))}
        </View>
    )
}
