import type { JSX } from 'react'
import { StyleSheet } from 'react-native'
import { Snackbar } from 'react-native-paper'
import { AppText } from '@/components/atoms/AppText'
import { useLayout } from '@/hooks/useLayout'
import type { MessageAction } from '@/hooks/useMessage'
import { DARK_PALETTE, HINGE_GUTTER, MAX_COLUMN_WIDTH, RADIUS, SPACING, TYPE_SCALE } from '@/theme'

const MESSAGE_DURATION_MS = 6000
/** Keeps the message above the tab bar and a screen's bottom buttons. */
const BOTTOM_OFFSET = 72
/** Leaves the header's buttons uncovered. */
const TOP_EDGE_MAX_WIDTH = 512

export interface MessageBarProps {
    text: string
    action?: MessageAction
    onDismiss: () => void
}

export function MessageBar({ text, action, onDismiss }: MessageBarProps): JSX.Element {
    const { isLandscape, isUnfolded } = useLayout()
    return (
        <Snackbar
            visible
            role="alert"
            duration={MESSAGE_DURATION_MS}
            action={action && { ...action, labelStyle: TYPE_SCALE.button }}
            onDismiss={onDismiss}
            wrapperStyle={[
                styles.wrapper,
                isUnfolded && styles.leftPane,
                isLandscape && !isUnfolded && styles.topEdge,
            ]}
            style={styles.bar}
        >
            <AppText variant="bodyStrong" color={DARK_PALETTE.text}>
                {text}
            </AppText>
        </Snackbar>
    )
}

const styles = StyleSheet.create({
    wrapper: { bottom: BOTTOM_OFFSET, alignSelf: 'center', maxWidth: MAX_COLUMN_WIDTH },
    leftPane: { left: 0, width: '50%', paddingRight: HINGE_GUTTER / 2 - SPACING.lg },
    // A short window has no room between a dialog's buttons and the screen's.
    topEdge: { top: 0, bottom: 'auto', paddingHorizontal: 0, maxWidth: TOP_EDGE_MAX_WIDTH },
    bar: { marginHorizontal: SPACING.lg, borderRadius: RADIUS.card },
})
