import type { JSX } from 'react'
import { StyleSheet } from 'react-native'
import { Snackbar } from 'react-native-paper'
import { AppText } from '@/components/atoms/AppText'
import { useLayout } from '@/hooks/useLayout'
import type { MessageAction } from '@/hooks/useMessage'
import {
    createStyleHook,
    HINGE_GUTTER,
    MAX_COLUMN_WIDTH,
    RADIUS,
    SPACING,
    TYPE_SCALE,
} from '@/theme'

const MESSAGE_DURATION_MS = 6000
/** Keeps the message above the tab bar and a screen's bottom buttons. */
const BOTTOM_OFFSET = 72

export interface MessageBarProps {
    text: string
    action?: MessageAction
    onDismiss: () => void
}

export function MessageBar({ text, action, onDismiss }: MessageBarProps): JSX.Element {
    const styles = useStyles()
    const { isUnfolded } = useLayout()
    return (
        <Snackbar
            visible
            role="alert"
            duration={MESSAGE_DURATION_MS}
            action={action && { ...action, labelStyle: TYPE_SCALE.button }}
            onDismiss={onDismiss}
            wrapperStyle={[styles.wrapper, isUnfolded && styles.leftPane]}
            style={styles.bar}
        >
            <AppText variant="bodyStrong">{text}</AppText>
        </Snackbar>
    )
}

const useStyles = createStyleHook(({ colors }) =>
    StyleSheet.create({
        wrapper: { bottom: BOTTOM_OFFSET, alignSelf: 'center', maxWidth: MAX_COLUMN_WIDTH },
        leftPane: { left: 0, width: '50%', paddingRight: HINGE_GUTTER / 2 - SPACING.lg },
        bar: {
            marginHorizontal: SPACING.lg,
            borderWidth: 1,
            borderColor: colors.accent,
            borderRadius: RADIUS.card,
        },
    }),
)
