import type { JSX } from 'react'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Badge, type BadgeProps } from '@/components/atoms/Badge'
import { Card } from '@/components/atoms/Card'
import { Row } from '@/components/atoms/Row'
import { SPACING } from '@/theme'
import { ScoreLine, type ScoreLineProps } from './ScoreLine'

export interface ScoreCardProps {
    title?: string
    caption: string
    badge?: BadgeProps
    lines: ScoreLineProps[]
    footer?: string
    onPress: () => void
}

/** The result of a set or a match in a list. */
export function ScoreCard(props: ScoreCardProps): JSX.Element {
    const { title, caption, badge, lines, footer, onPress } = props
    const result = lines.map(({ name, score }) => `${name} ${score ?? ''}`.trim()).join(', ')
    const label = [title, result, badge?.label, caption, footer].filter(Boolean).join('. ')
    return (
        <Card accessibilityLabel={label} onPress={onPress} style={styles.card}>
            {title !== undefined && (
                <AppText variant="title" numberOfLines={2}>
                    {title}
                </AppText>
            )}
            <Row style={styles.header}>
                <AppText variant="caption" tone="muted" numberOfLines={2} style={styles.caption}>
                    {caption}
                </AppText>
                {badge && <Badge {...badge} />}
            </Row>
            {lines.map((line, index) => (
                <ScoreLine key={index} {...line} />
            ))}
            {footer !== undefined && (
                <AppText variant="caption" tone="muted">
                    {footer}
                </AppText>
            )}
        </Card>
    )
}

const styles = StyleSheet.create({
    card: { flexGrow: 1, gap: SPACING.xs, paddingVertical: SPACING.md },
    header: { marginBottom: SPACING.xs },
    caption: { flex: 1 },
})
