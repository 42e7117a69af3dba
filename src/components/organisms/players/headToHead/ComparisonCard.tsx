import type { JSX } from 'react'
import { View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import {
    ROD_RATE_NAMES,
    ROD_RATES,
    type PlayerTotals,
    type ProfileFilter,
    type RodRateName,
} from '@/statistics/profile'
import { useTheme } from '@/theme'
import { ReportCard } from '../../report/cards/ReportCard'
import { CONVERSION } from '../../report/figures/attackFigures'
import { CLEARANCES_KEPT, SHOTS_STOPPED } from '../../report/figures/defenseFigures'
import { createCountValue, createRateValue, type Figure } from '../../report/figures/figure'
import { FigureList } from '../../report/figures/FigureList'
import { FigureRow } from '../../report/figures/FigureRow'
import { PASS_SUCCESS } from '../../report/figures/midfieldFigures'
import { getSubjectColor, hasRodStatistics } from '../../report/reportSubject'
import type { ReportTeams } from '../../report/Scoreboard'
import {
    describeFilter,
    formatMarkedPercent,
    hasSmallSampleMark,
    SMALL_SAMPLE_NOTE,
} from '../profileText'

const RATE_FIGURES: Record<RodRateName, Figure> = {
    conversion: CONVERSION,
    passSuccess: PASS_SUCCESS,
    clearancesKept: CLEARANCES_KEPT,
    shotsStopped: SHOTS_STOPPED,
}

const MARKED_FIGURES = ROD_RATE_NAMES.map((name): Figure => ({
    ...RATE_FIGURES[name],
    getValue: counts => {
        const rate = ROD_RATES[name](counts)
        return { ...createRateValue(rate), text: formatMarkedPercent(rate) }
    },
}))

const SETS_WON = {
    label: 'Sets won',
    explanation: 'Finished sets in which the two faced each other, in any format.',
}
const GOALS = {
    label: 'Goals',
    explanation: 'The goals of each one’s team while both were at the table.',
}

export interface ComparisonCardProps {
    teams: ReportTeams
    /** From the view of the first team. */
    totals: PlayerTotals
    filter: ProfileFilter
}

export function ComparisonCard({ teams, totals, filter }: ComparisonCardProps): JSX.Element {
    const theme = useTheme()
    const rows = [
        { figure: SETS_WON, amounts: [totals.won, totals.lost] },
        { figure: GOALS, amounts: [totals.goals.scored, totals.goals.conceded] },
    ]
    const hasMark = teams.some(({ counts }) =>
        ROD_RATE_NAMES.some(name => hasSmallSampleMark(ROD_RATES[name](counts))),
    )
    return (
        <ReportCard title="Side by side" accessory={describeFilter(filter)}>
            <View>
                {rows.map(({ figure, amounts }) => (
                    <FigureRow
                        key={figure.label}
                        figure={figure}
                        entries={teams.map((team, index) => ({
                            subjectLabel: team.label,
                            value: createCountValue(amounts[index]),
                            fraction: amounts[index] / Math.max(1, amounts[0] + amounts[1]),
                            color: getSubjectColor(theme, team),
                        }))}
                    />
                ))}
                {hasRodStatistics(teams) && (
                    <FigureList figures={MARKED_FIGURES} subjects={teams} />
                )}
            </View>
            {hasMark && (
                <AppText variant="caption" tone="muted">
                    {SMALL_SAMPLE_NOTE}
                </AppText>
            )}
        </ReportCard>
    )
}
