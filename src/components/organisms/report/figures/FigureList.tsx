import type { JSX } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { getSubjectColor, type ReportSubject } from '@/components/organisms/report/reportSubject'
import { useTheme } from '@/theme'
import { CountRow } from './CountRow'
import type { Figure } from './figure'
import { FigureRow } from './FigureRow'

/** A single ball does not fill a bar. */
const MIN_FULL_AMOUNT = 3
/** Two values, their counts and a label share one line from this width, up to "12 of 34". */
const MIN_INLINE_WIDTH = 375
const MAX_INLINE_DETAIL_LENGTH = 8
/** With larger text, a label no longer fits beside its bar. */
const MAX_BAR_CHART_FONT_SCALE = 1.3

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
    const { width, fontScale } = useWindowDimensions()
    const hasValue = ({ getValue }: Figure): boolean =>
        allSubjects.some(({ counts }) => getValue(counts).magnitude > 0)
    if (emptyText !== undefined && !figures.some(hasValue)) {
        return <AppText tone="muted">{emptyText}</AppText>
    }

    const shownFigures = figures.filter(
        figure => emptyText === undefined || figure.isKeptAtZero || hasValue(figure),
    )
    const values = figures.flatMap(({ getValue }) =>
        allSubjects.map(({ counts }) => getValue(counts)),
    )
    const amounts = values.filter(({ scale }) => scale === 'amount')
    const maxAmount = Math.max(MIN_FULL_AMOUNT, ...amounts.map(({ magnitude }) => magnitude))
    // The bar of a lone amount would always be full.
    const hasBar = ({ getValue }: Figure): boolean =>
        amounts.length > 1 || getValue(subjects[0].counts).scale === 'ratio'

    const isBarChart =
        subjects.length === 1 &&
        fontScale <= MAX_BAR_CHART_FONT_SCALE &&
        values.every(({ detail }) => detail === undefined)
    const longestDetail = Math.max(...values.map(({ detail = '' }) => detail.length))
    const isStacked =
        subjects.length > 1 &&
        (width / fontScale < MIN_INLINE_WIDTH || longestDetail > MAX_INLINE_DETAIL_LENGTH)
    const FigureLine = isBarChart ? CountRow : FigureRow

    return (
        <View>
            {shownFigures.map(figure => (
                <FigureLine
                    key={figure.label}
                    figure={figure}
                    isStacked={isStacked}
                    isStatic={isStatic}
                    hasBar={hasBar(figure)}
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
