import { Fragment, type JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Divider } from '@/components/atoms/Divider'
import { Row } from '@/components/atoms/Row'
import { Sheet } from '@/components/molecules/Sheet'
import type { Review } from '@/hooks/review/useReview'
import {
    type Counts,
    getClearancesKept,
    getConversion,
    getPassSuccess,
    type Rate,
    summarizeMidfield,
} from '@/statistics'
import { SPACING } from '@/theme'
import { SIDES } from '@/types'
import { formatCountOfTotal, formatPercent } from '@/utils/formatNumber'
import { TeamLabel } from './TeamLabel'

const RATES: { label: string; getRate: (counts: Counts) => Rate }[] = [
    { label: 'Conversion', getRate: getConversion },
    { label: 'Midfield passes', getRate: getPassSuccess },
    {
        label: 'Direct goals from midfield',
        getRate: counts => summarizeMidfield(counts).directGoals,
    },
    { label: 'Clearances kept', getRate: getClearancesKept },
]

export interface StatisticsSheetProps {
    review: Review
    onDismiss: () => void
}

export function StatisticsSheet({ review, onDismiss }: StatisticsSheetProps): JSX.Element {
    const { detail, statistics, pendingCount } = review
    return (
        <Sheet
            title={pendingCount > 0 ? 'Provisional statistics' : 'Statistics'}
            onDismiss={onDismiss}
        >
            <Row style={styles.row}>
                <View style={styles.label} />
                {SIDES.map(side => (
                    <View key={side} style={styles.cell}>
                        <TeamLabel color={detail.set.teams[side].color} />
                    </View>
                ))}
            </Row>
            {RATES.map(({ label, getRate }) => (
                <Fragment key={label}>
                    <Divider />
                    <Row accessible style={styles.row}>
                        <AppText style={styles.label}>{label}</AppText>
                        {SIDES.map(side => {
                            const { count, total } = getRate(statistics.counts[side])
                            return (
                                <View key={side} style={styles.cell}>
                                    <AppText variant="figureSmall">
                                        {formatPercent(count, total)}
                                    </AppText>
                                    <AppText variant="caption" tone="muted">
                                        {formatCountOfTotal(count, total)}
                                    </AppText>
                                </View>
                            )
                        })}
                    </Row>
                </Fragment>
            ))}
            <AppText variant="caption" tone="muted" style={styles.row}>
                {pendingCount > 0
                    ? 'Goals that you have not checked yet count here until you reject them.'
                    : 'Finish the review to see the whole report.'}
            </AppText>
        </Sheet>
    )
}

const styles = StyleSheet.create({
    row: { paddingVertical: SPACING.sm },
    label: { flex: 2 },
    cell: { flex: 1, alignItems: 'flex-end' },
})
