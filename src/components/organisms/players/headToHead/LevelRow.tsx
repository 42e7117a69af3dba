import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Badge } from '@/components/atoms/Badge'
import { Row } from '@/components/atoms/Row'
import { Bar } from '@/components/charts/Bar'
import {
    CHANGE_TONES,
    describeRate,
    formatPoints,
    STATISTIC_LABELS,
} from '@/components/organisms/players/profileText'
import { getRatio } from '@/statistics'
import type { LevelComparison } from '@/statistics/profile'
import { createStyleHook, SPACING } from '@/theme'

const MARKER_WIDTH = 3

export interface LevelRowProps {
    level: LevelComparison
    color: string
}

/** A rate as a bar, with a marker at the usual rate. */
export function LevelRow({ level, color }: LevelRowProps): JSX.Element {
    const styles = useStyles()
    const { name, rate, usualRate, change } = level
    return (
        <View accessible style={styles.level}>
            <Row isSpread style={styles.wrapping}>
                <AppText variant="bodyStrong">{STATISTIC_LABELS[name]}</AppText>
                {change ? (
                    <Badge label={formatPoints(change)} tone={CHANGE_TONES[change.direction]} />
                ) : (
                    <Badge label="Small sample" />
                )}
            </Row>
            <Row style={styles.track}>
                <Bar fraction={getRatio(rate) ?? 0} color={color} />
                <View style={[styles.marker, { left: `${100 * (getRatio(usualRate) ?? 0)}%` }]} />
            </Row>
            <Row isSpread style={styles.wrapping}>
                <AppText variant="caption">{describeRate(rate)}</AppText>
                <AppText variant="caption" tone="muted">
                    Usually {describeRate(usualRate)}
                </AppText>
            </Row>
        </View>
    )
}

const useStyles = createStyleHook(({ colors }) =>
    StyleSheet.create({
        level: { gap: 2, paddingVertical: SPACING.xs },
        wrapping: { flexWrap: 'wrap', rowGap: 0 },
        track: { height: SPACING.lg },
        marker: {
            position: 'absolute',
            top: 0,
            bottom: 0,
            width: MARKER_WIDTH,
            marginLeft: -MARKER_WIDTH / 2,
            borderRadius: MARKER_WIDTH / 2,
            backgroundColor: colors.text,
        },
    }),
)
