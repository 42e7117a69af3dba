import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Card } from '@/components/atoms/Card'
import { Icon } from '@/components/atoms/Icon'
import { Row } from '@/components/atoms/Row'
import { SPACING, useTheme } from '@/theme'
import type { GameSet, Side } from '@/types'
import { formatScore } from '@/utils/formatNumber'
import type { RallyItem } from './rallyText'
import { RodToken } from './RodToken'

/** One line on a small phone. */
const MAX_TOKEN_COUNT = 9

export interface RallyCardProps {
    item: RallyItem
    teams: GameSet['teams']
    /** Opens the replay. A goal without possessions has none. */
    onPress?: () => void
}

export function RallyCard({ item, teams, onPress }: RallyCardProps): JSX.Element {
    const { teamColors } = useTheme()
    const { rally, score, title, subtitle } = item
    const hiddenCount = rally.possessions.length - MAX_TOKEN_COUNT

    const renderScore = (side: Side): JSX.Element => (
        <AppText
            variant="figure"
            tone="muted"
            color={rally.goal?.team === side ? teamColors[teams[side].color] : undefined}
        >
            {score[side]}
        </AppText>
    )
    return (
        <Card
            accessibilityLabel={`${title}, ${formatScore(score.A, score.B)}. ${subtitle}`}
            onPress={onPress}
            style={styles.card}
        >
            <Row gap="md">
                <AppText variant="figure" tone="muted" style={styles.score}>
                    {renderScore('A')}–{renderScore('B')}
                </AppText>
                <View style={styles.text}>
                    <AppText variant="bodyStrong" tone={rally.goal ? 'text' : 'muted'}>
                        {title}
                    </AppText>
                    <AppText variant="caption" tone="muted">
                        {subtitle}
                    </AppText>
                </View>
                {onPress && (
                    <Icon name="play-circle" size={32} tone={rally.goal ? 'accent' : 'neutral'} />
                )}
            </Row>
            {rally.possessions.length > 0 && (
                <Row gap="xs">
                    {hiddenCount > 0 && (
                        <AppText variant="caption" tone="muted" allowFontScaling={false}>
                            +{hiddenCount}
                        </AppText>
                    )}
                    {rally.possessions.slice(-MAX_TOKEN_COUNT).map((possession, index) => (
                        <RodToken
                            key={index}
                            rod={possession.rod}
                            color={teams[possession.team].color}
                            isFilled={possession === rally.goal?.possession}
                        />
                    ))}
                </Row>
            )}
        </Card>
    )
}

const styles = StyleSheet.create({
    card: { gap: SPACING.sm, paddingVertical: SPACING.md },
    score: { minWidth: 44 },
    text: { flex: 1 },
})
