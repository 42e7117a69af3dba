import type { JSX } from 'react'
import { StyleSheet } from 'react-native'
import { LinkButton } from '@/components/atoms/LinkButton'
import { Row } from '@/components/atoms/Row'
import { Notice } from '@/components/molecules/Notice'
import type { SplitSuggestion } from '@/statistics/review'
import { SPACING } from '@/theme'
import { formatScore } from '@/utils/formatNumber'
import { formatVideoTime } from '@/utils/formatTime'

export interface SplitSuggestionRowProps {
    suggestion: SplitSuggestion
    onSplit: () => void
    onDismiss: () => void
}

export function SplitSuggestionRow(props: SplitSuggestionRowProps): JSX.Element {
    const { tMs, reason, score, pauseMs } = props.suggestion
    const scoreText = formatScore(score.A, score.B)
    return (
        <Notice
            icon="content-cut"
            tone="link"
            title={`A new set at ${formatVideoTime(tMs)}?`}
            message={
                reason === 'winningScore'
                    ? `Play goes on after a winning score of ${scoreText}.`
                    : `Play stops for ${Math.round(pauseMs / 1000)} seconds at ${scoreText}.`
            }
        >
            <Row gap="xl" style={styles.actions}>
                <LinkButton label="Split here" onPress={props.onSplit} />
                <LinkButton label="Same set" onPress={props.onDismiss} />
            </Row>
        </Notice>
    )
}

const styles = StyleSheet.create({
    actions: { flexWrap: 'wrap', marginTop: -SPACING.xs, marginBottom: -SPACING.md },
})
