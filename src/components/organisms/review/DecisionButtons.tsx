import type { JSX } from 'react'
import { StyleSheet } from 'react-native'
import { Button } from '@/components/atoms/Button'
import { IconButton } from '@/components/atoms/IconButton'
import { Row } from '@/components/atoms/Row'
import { createStyleHook } from '@/theme'

export interface DecisionButtonsProps {
    declineLabel: string
    acceptLabel: string
    /** Follows each label for the screen reader, such as "goal at 01:12". */
    subject: string
    /** Shows icons instead of the labels, in a narrow list. */
    isCompact: boolean
    onDecline: () => void
    onAccept: () => void
}

export function DecisionButtons(props: DecisionButtonsProps): JSX.Element {
    const { declineLabel, acceptLabel, subject, isCompact, onDecline, onAccept } = props
    const styles = useStyles()
    const [declineText, acceptText] = [declineLabel, acceptLabel].map(
        label => `${label} ${subject}`,
    )
    return isCompact ? (
        <Row>
            <IconButton
                icon="close"
                label={declineText}
                tone="accent"
                onPress={onDecline}
                style={styles.outlined}
            />
            <IconButton
                icon="check"
                label={acceptText}
                tone="onAccent"
                onPress={onAccept}
                style={styles.filled}
            />
        </Row>
    ) : (
        <Row>
            <Button
                variant="outlined"
                label={declineLabel}
                accessibilityLabel={declineText}
                isCompact
                onPress={onDecline}
            />
            <Button
                label={acceptLabel}
                accessibilityLabel={acceptText}
                isCompact
                onPress={onAccept}
            />
        </Row>
    )
}

const useStyles = createStyleHook(({ colors }) =>
    StyleSheet.create({
        outlined: { borderWidth: 1, borderColor: colors.accent },
        filled: { backgroundColor: colors.accent },
    }),
)
