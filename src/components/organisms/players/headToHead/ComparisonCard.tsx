import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import {
    describeFilter,
    formatMarkedPercent,
    hasSmallSampleMark,
    SMALL_SAMPLE_NOTE,
} from '@/components/organisms/players/profileText'
import { ReportCard } from '@/components/organisms/report/cards/ReportCard'
import { CONVERSION } from '@/components/organisms/report/figures/attackFigures'
import {
    CLEARANCES_KEPT,
    SHOTS_STOPPED,
} from '@/components/organisms/report/figures/defenseFigures'
import {
    createCountValue,
    createRateValue,
    type FigureLabel,
    type FigureValue,
} from '@/components/organisms/report/figures/figure'
import { FigureRow } from '@/components/organisms/report/figures/FigureRow'
import { PASS_SUCCESS } from '@/components/organisms/report/figures/midfieldFigures'
import { getSubjectColor, hasRodStatistics } from '@/components/organisms/report/reportSubject'
import type { ReportTeams } from '@/components/organisms/report/Scoreboard'
import {
    type PlayerTotals,
    type ProfileFilter,
    ROD_RATE_NAMES,
    ROD_RATES,
    type RodRateName,
} from '@/statistics/profile'
import { useTheme } from '@/theme'

const RATE_FIGURES: Record<RodRateName, FigureLabel> = {
    conversion: CONVERSION,
    passSuccess: PASS_SUCCESS,
    clearancesKept: CLEARANCES_KEPT,
    shotsStopped: SHOTS_STOPPED,
}
const SETS_WON: FigureLabel = {
    label: 'Sets won',
    explanation: 'Finished sets in which the two faced each other, won alone or with a team.',
}
const GOALS: FigureLabel = {
    label: 'Goals',
    explanation: 'The goals of each one’s team while both were at the table.',
}

export interface ComparisonCardProps {
    teams: ReportTeams
    /** From the view of the first team. */
    totals: PlayerTotals
    filter: ProfileFilter
}

/** Each amount fills its bar by its share of the two. */
function createShareValues(first: number, second: number): FigureValue[] {
    return [first, second].map(amount => ({
        ...createCountValue(amount),
        scale: 'ratio',
        magnitude: amount / Math.max(1, first + second),
    }))
}

export function ComparisonCard({ teams, totals, filter }: ComparisonCardProps): JSX.Element {
    const theme = useTheme()
    const rateRows = (hasRodStatistics(teams) ? ROD_RATE_NAMES : []).map(name => ({
        figure: RATE_FIGURES[name],
        rates: teams.map(({ counts }) => ROD_RATES[name](counts)),
    }))
    const rows = [
        { figure: SETS_WON, values: createShareValues(totals.won, totals.lost) },
        { figure: GOALS, values: createShareValues(totals.goals.scored, totals.goals.conceded) },
        ...rateRows.map(({ figure, rates }) => ({
            figure,
            values: rates.map(rate => ({
                ...createRateValue(rate),
                text: formatMarkedPercent(rate),
            })),
        })),
    ]
    return (
        <ReportCard title="Side by side" accessory={describeFilter(filter)}>
            <View style={styles.rows}>
                {rows.map(({ figure, values }) => (
                    <FigureRow
                        key={figure.label}
                        figure={figure}
                        isStacked
                        entries={teams.map((team, index) => ({
                            subjectLabel: team.label,
                            value: values[index],
                            fraction: values[index].magnitude,
                            color: getSubjectColor(theme, team),
                        }))}
                    />
                ))}
            </View>
            {rateRows.some(({ rates }) => rates.some(hasSmallSampleMark)) && (
                <AppText variant="caption" tone="muted">
                    {SMALL_SAMPLE_NOTE}
                </AppText>
            )}
        </ReportCard>
    )
}

const styles = StyleSheet.create({
    rows: { flexGrow: 1, justifyContent: 'space-between' },
})
