import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Badge } from '@/components/atoms/Badge'
import { Row } from '@/components/atoms/Row'
import type { LevelComparison } from '@/statistics/profile'
import { SPACING } from '@/theme'
import { formatPercent } from '@/utils/formatNumber'
import { formatRate } from '../../report/reportText'
import { CHANGE_TONES, formatPoints, STATISTIC_LABELS } from '../profileText'

export interface LevelRowProps {
    level: LevelComparison
}

export function LevelRow({ level }: LevelRowProps): JSX.Element {
    const { name, rate, usualRate, change } = level
    return (
        <Row accessible style={styles.row}>
            <View style={styles.text}>
                <AppText variant="bodyStrong">
                    {STATISTIC_LABELS[name]} {formatPercent(rate.count, rate.total)}
                </AppText>
                <AppText variant="caption" tone="muted">
                    Usually {formatPercent(usualRate.count, usualRate.total)} ·{' '}
                    {formatRate(usualRate)}
                </AppText>
            </View>
            {change ? (
                <Badge label={formatPoints(change)} tone={CHANGE_TONES[change.direction]} />
            ) : (
                <Badge label="Small sample" />
            )}
        </Row>
    )
}

const styles = StyleSheet.create({
    row: { paddingVertical: SPACING.sm },
    text: { flex: 1 },
})
