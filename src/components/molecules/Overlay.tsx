import { type JSX, type ReactNode, useContext, useEffect, useState } from 'react'
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native'
import { Modal, Portal } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useDoubleTapShield } from '@/hooks/useDoubleTapShield'
import { useLayout } from '@/hooks/useLayout'
import { MessageDismissalContext } from '@/hooks/useMessage'
import { createStyleHook, HINGE_GUTTER, RADIUS, SPACING } from '@/theme'

const MAX_WIDTH = 480

export interface OverlayProps {
    /** Read by the screen reader. */
    label: string
    placement: 'center' | 'bottom'
    onDismiss: () => void
    children: ReactNode
}

/** The surface of dialogs and sheets: above the keyboard, and beside the hinge when unfolded. */
export function Overlay({ label, placement, onDismiss, children }: OverlayProps): JSX.Element {
    const styles = useStyles()
    const { isUnfolded, width } = useLayout()
    const insets = useSafeAreaInsets()
    const dismissMessage = useContext(MessageDismissalContext)
    useEffect(dismissMessage, [dismissMessage])
    useDoubleTapShield()
    // Paper fades a modal in only when `visible` changes after mounting.
    const [isVisible, setIsVisible] = useState(false)
    useEffect(() => {
        // KeyboardAvoidingView ignores a keyboard that is already open, which would cover a sheet.
        Keyboard.dismiss()
        const frameId = requestAnimationFrame(() => setIsVisible(true))
        return () => cancelAnimationFrame(frameId)
    }, [])

    const isBottom = placement === 'bottom'
    const margins = {
        paddingTop: insets.top + SPACING.sm,
        paddingLeft: isUnfolded ? width / 2 + HINGE_GUTTER / 2 : insets.left,
        paddingRight: isUnfolded ? SPACING.lg : insets.right,
    }
    const bottomSpace = isBottom
        ? { paddingBottom: insets.bottom }
        : { marginBottom: insets.bottom + SPACING.sm }
    return (
        <Portal>
            <Modal
                visible={isVisible}
                onDismiss={onDismiss}
                overlayAccessibilityLabel="Dismiss"
                style={styles.wrapper}
                contentContainerStyle={[styles.container, styles.paperSurface]}
            >
                {/* Paper's surface fills the window here, so it covers Paper's own backdrop. */}
                <Pressable
                    aria-hidden
                    testID="backdrop"
                    onPress={onDismiss}
                    style={StyleSheet.absoluteFill}
                />
                <KeyboardAvoidingView
                    behavior="padding"
                    style={[styles.container, isBottom && styles.bottomAligned, margins]}
                >
                    <View
                        role="dialog"
                        aria-label={label}
                        style={[styles.surface, isBottom && styles.sheet, bottomSpace]}
                    >
                        {children}
                    </View>
                </KeyboardAvoidingView>
            </Modal>
        </Portal>
    )
}

const useStyles = createStyleHook(({ colors }) =>
    StyleSheet.create({
        wrapper: { marginTop: 0, marginBottom: 0 },
        container: { flex: 1, justifyContent: 'center', pointerEvents: 'box-none' },
        // On iOS, Paper passes `height` to its inner view but not `flex`. Android draws an elevation.
        paperSurface: { height: '100%', shadowColor: 'transparent', shadowOpacity: 0 },
        bottomAligned: { justifyContent: 'flex-end' },
        surface: {
            width: '90%',
            maxWidth: MAX_WIDTH,
            flexShrink: 1,
            alignSelf: 'center',
            overflow: 'hidden',
            borderRadius: RADIUS.sheet,
            backgroundColor: colors.surface,
        },
        sheet: { width: '100%', borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
    }),
)
