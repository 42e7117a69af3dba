import { Fragment, type JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Divider } from '@/components/atoms/Divider'
import { Row } from '@/components/atoms/Row'
import { TeamSwatch } from '@/components/atoms/TeamSwatch'
import { ReportCard } from '@/components/organisms/report/cards/ReportCard'
import { formatRate } from '@/components/organisms/report/reportText'
import type { IntervalStatistics } from '@/statistics'
import { getConversion, getIntervalLineup, getPassSuccess, poolTeamCounts } from '@/statistics'
import { SPACING } from '@/theme'
import { OPPOSING_SIDE, type Side, SIDES } from '@/types'
import { formatScore } from '@/utils/formatNumber'
import { formatVideoTime } from '@/utils/formatTime'
import type { SetReportData } from './setReportData'

export interface LegsCardProps {
    report: SetReportData
}

function describeRates(interval: IntervalStatistics, side: Side): string {
    const counts = poolTeamCounts([interval], side)
    return `Conversion ${formatRate(getConversion(counts))} · Passes ${formatRate(getPassSuccess(counts))}`
}

/** One row for each leg of a relay, or for each lineup of a set in which partners switched. */
export function LegsCard({ report }: LegsCardProps): JSX.Element {
    const { set, statistics, playerNames } = report
    const isRelay = set.format === 'relay'
    const countGoalsUpTo = (index: number, side: Side): number =>
        statistics.intervals.slice(0, index + 1).reduce((sum, { score }) => sum + score[side], 0)

    return (
        <ReportCard
            title={isRelay ? 'Leg by leg' : 'Lineups'}
            accessory={isRelay ? undefined : 'Attacker first'}
        >
            {statistics.intervals.map((interval, index) => (
                <Fragment key={interval.startMs}>
                    {index > 0 && <Divider />}
                    <View accessible role="group" style={styles.leg}>
                        <Row isSpread>
                            <AppText variant="overline" tone="muted">
                                {isRelay
                                    ? `Leg ${interval.segmentIndexes.A + 1}`
                                    : `From ${formatVideoTime(interval.startMs - set.startMs)}`}
                            </AppText>
                            <AppText variant="caption" tone="muted">
                                Total{' '}
                                {formatScore(
                                    countGoalsUpTo(index, 'A'),
                                    countGoalsUpTo(index, 'B'),
                                )}
                            </AppText>
                        </Row>
                        {SIDES.map(side => (
                            <Row key={side}>
                                <TeamSwatch color={set.teams[side].color} />
                                <View style={styles.lineup}>
                                    <AppText variant="bodyStrong">
                                        {playerNames.getLineupName(
                                            getIntervalLineup(set, interval, side),
                                        )}
                                    </AppText>
                                    {statistics.isTracked && (
                                        <AppText variant="caption" tone="muted">
                                            {describeRates(interval, side)}
                                        </AppText>
                                    )}
                                </View>
                                <AppText
                                    variant="figureSmall"
                                    tone={
                                        interval.score[side] < interval.score[OPPOSING_SIDE[side]]
                                            ? 'muted'
                                            : 'text'
                                    }
                                >
                                    {interval.score[side]}
                                </AppText>
                            </Row>
                        ))}
                    </View>
                </Fragment>
            ))}
        </ReportCard>
    )
}

const styles = StyleSheet.create({
    leg: { gap: SPACING.xs },
    lineup: { flex: 1 },
})
