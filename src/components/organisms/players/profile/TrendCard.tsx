import { type JSX, useMemo, useState } from 'react'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Badge } from '@/components/atoms/Badge'
import { Card } from '@/components/atoms/Card'
import { Row } from '@/components/atoms/Row'
import { TrendChart } from '@/components/charts/TrendChart'
import {
    CHANGE_TONES,
    hasSmallSampleMark,
    STATISTIC_LABELS,
} from '@/components/organisms/players/profileText'
import { formatRate } from '@/components/organisms/report/reportText'
import type { Counts } from '@/statistics'
import {
    buildTrend,
    type Profile,
    ROD_RATE_NAMES,
    ROD_RATES,
    type TrendStatistic,
} from '@/statistics/profile'
import { SPACING } from '@/theme'
import { formatPercent } from '@/utils/formatNumber'
import { StatisticButton } from './StatisticButton'
import {
    describeChange,
    describePoint,
    describePointDate,
    describeTrend,
    formatAxisDate,
} from './trendText'

export interface TrendCardProps {
    profile: Profile
}

/** The first statistic that has balls to count. */
function getDefaultStatistic(counts: Counts): TrendStatistic {
    return ROD_RATE_NAMES.find(name => ROD_RATES[name](counts).total > 0) ?? 'setsWon'
}

export function TrendCard({ profile: { sets, counts } }: TrendCardProps): JSX.Element {
    const [chosenStatistic, setChosenStatistic] = useState<TrendStatistic | null>(null)
    const statistic = chosenStatistic ?? getDefaultStatistic(counts)
    const trend = useMemo(() => buildTrend(sets, statistic), [sets, statistic])
    const [selectedAt, setSelectedAt] = useState<number | null>(null)
    const measuredPoints = trend.points.filter(({ rate }) => rate.total > 0)
    const selectedPoint =
        measuredPoints.find(({ startAt }) => startAt === selectedAt) ?? measuredPoints.at(-1)
    const changeText = describeChange(trend)

    return (
        <Card style={styles.card}>
            <Row isSpread style={styles.wrapping}>
                <StatisticButton sets={sets} statistic={statistic} onChange={setChosenStatistic} />
                {trend.change && changeText && (
                    <Badge label={changeText} tone={CHANGE_TONES[trend.change.direction]} />
                )}
            </Row>
            {selectedPoint ? (
                <>
                    <Row style={[styles.wrapping, styles.readout]}>
                        <AppText variant="figureSmall" tone="accent">
                            {formatPercent(selectedPoint.rate.count, selectedPoint.rate.total)}
                        </AppText>
                        <AppText variant="caption" tone="muted">
                            {formatRate(selectedPoint.rate)} ·{' '}
                            {describePointDate(selectedPoint.startAt, trend.unit)}
                            {hasSmallSampleMark(selectedPoint.rate) && ' · small sample'}
                        </AppText>
                    </Row>
                    <TrendChart
                        description={describeTrend(STATISTIC_LABELS[statistic], trend)}
                        points={trend.points}
                        selectedPoint={selectedPoint}
                        formatDate={startAt => formatAxisDate(startAt, trend.unit)}
                        describePoint={point => describePoint(point, trend.unit)}
                        onSelect={({ startAt }) => setSelectedAt(startAt)}
                    />
                    {measuredPoints.length === 1 && (
                        <AppText variant="caption" tone="muted">
                            The line appears with a second {trend.unit} of play.
                        </AppText>
                    )}
                </>
            ) : (
                <AppText tone="muted">
                    These sets have no balls for this statistic. Choose another one above.
                </AppText>
            )}
        </Card>
    )
}

const styles = StyleSheet.create({
    card: {
        flexGrow: 1,
        justifyContent: 'space-between',
        gap: SPACING.xs,
        paddingTop: SPACING.xs,
        paddingBottom: SPACING.md,
    },
    wrapping: { flexWrap: 'wrap', rowGap: 0 },
    readout: { alignItems: 'baseline' },
})
