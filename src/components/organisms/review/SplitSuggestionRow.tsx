import type { JSX } from 'react'
import { StyleSheet } from 'react-native'
import { LinkButton } from '@/components/atoms/LinkButton'
import { Row } from '@/components/atoms/Row'
import { Notice } from '@/components/molecules/Notice'
import type { SplitSuggestion } from '@/statistics/review'
import { SPACING } from '@/theme'
import { formatVideoTime } from '@/utils/formatTime'
import { describeSplitSuggestion } from './reviewTexts'

export interface SplitSuggestionRowProps {
    suggestion: SplitSuggestion
    onSplit: () => void
    onDismiss: () => void
}

export function SplitSuggestionRow({
    suggestion,
    onSplit,
    onDismiss,
}: SplitSuggestionRowProps): JSX.Element {
    return (
        <Notice
            icon="content-cut"
            tone="link"
            title={`A new set at ${formatVideoTime(suggestion.tMs)}?`}
            message={describeSplitSuggestion(suggestion)}
        >
            <Row gap="xl" style={styles.actions}>
                <LinkButton label="Split here" onPress={onSplit} />
                <LinkButton label="Same set" onPress={onDismiss} />
            </Row>
        </Notice>
    )
}

const styles = StyleSheet.create({
    actions: { flexWrap: 'wrap', marginTop: -SPACING.xs, marginBottom: -SPACING.md },
})
