import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Card } from '@/components/atoms/Card'
import { Icon } from '@/components/atoms/Icon'
import { Row } from '@/components/atoms/Row'
import { TeamSwatch } from '@/components/atoms/TeamSwatch'
import type { Review } from '@/hooks/review/useReview'
import { getConversion } from '@/statistics'
import { SPACING } from '@/theme'
import { SIDES } from '@/types'
import { formatCountOfTotal, formatPercent, formatScore } from '@/utils/formatNumber'
import { COLOR_LABELS } from '@/utils/labels'
import { ChangePulse } from './ChangePulse'
import { describeScore, TeamScore } from './TeamScore'

/** The panel shares a fixed height with the video and the list. Its sheet scales fully. */
const MAX_FONT_SCALE = 1.2

export interface ScorePanelProps {
    review: Review
    onOpenStatistics: () => void
}

/** The live score and attack conversion. Both count pending goals until these are decided. */
export function ScorePanel({ review, onOpenStatistics }: ScorePanelProps): JSX.Element {
    const { detail, statistics, pendingCount } = review
    const { teams, score: confirmedScore } = detail.set
    const isProvisional = pendingCount > 0
    const title = isProvisional ? 'Provisional' : 'Score'
    const confirmedText = isProvisional
        ? `${formatScore(confirmedScore.A, confirmedScore.B)} confirmed`
        : 'Confirmed'
    const conversions = SIDES.map(side => {
        const { count, total } = getConversion(statistics.counts[side])
        const { color } = teams[side]
        const percent = formatPercent(count, total)
        return { side, color, percent, counts: formatCountOfTotal(count, total) }
    })
    const conversionText = conversions
        .map(({ color, percent, counts }) => `${COLOR_LABELS[color]} ${percent}, ${counts}`)
        .join('. ')
    const scoreText = `${title}: ${describeScore(teams, statistics.score)}. ${confirmedText}.`
    const caption = { variant: 'caption', maxFontSizeMultiplier: MAX_FONT_SCALE } as const
    return (
        <Card
            testID="score-panel"
            accessibilityLabel={
                statistics.isTracked ? `${scoreText} Conversion: ${conversionText}.` : scoreText
            }
            onPress={statistics.isTracked ? onOpenStatistics : undefined}
            style={styles.panel}
        >
            <View style={styles.score}>
                <ChangePulse value={describeScore(teams, statistics.score)}>
                    <TeamScore teams={teams} score={statistics.score} />
                </ChangePulse>
                <AppText {...caption} tone="muted" numberOfLines={1}>
                    {isProvisional ? `${title} · ${confirmedText}` : confirmedText}
                </AppText>
            </View>
            {statistics.isTracked ? (
                <Row gap="xs">
                    <View>
                        <AppText {...caption} tone="muted">
                            Conversion
                        </AppText>
                        {conversions.map(({ side, color, percent, counts }) => (
                            <Row key={side} gap="xs" testID={`conversion-${side}`}>
                                <TeamSwatch color={color} size={8} />
                                <AppText
                                    {...caption}
                                    variant="captionStrong"
                                    style={styles.percent}
                                >
                                    {percent}
                                </AppText>
                                <AppText {...caption} tone="muted">
                                    {counts}
                                </AppText>
                            </Row>
                        ))}
                    </View>
                    <Icon name="chevron-right" size={20} />
                </Row>
            ) : (
                <AppText {...caption} tone="muted" align="right" style={styles.untracked}>
                    Entered by hand: counts for results, not for rod statistics
                </AppText>
            )}
        </Card>
    )
}

const styles = StyleSheet.create({
    panel: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.xs,
        paddingVertical: SPACING.sm,
        paddingLeft: SPACING.md,
        paddingRight: SPACING.xs,
    },
    score: { flexGrow: 1, flexShrink: 1 },
    percent: { minWidth: 28 },
    untracked: { flex: 1, flexGrow: 3, paddingRight: SPACING.sm },
})
