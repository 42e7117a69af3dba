import type { JSX, ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { SPACING } from '@/theme'
import { Overlay } from './Overlay'

const PADDING = 20

export interface DialogProps {
    title: string
    message?: string
    onDismiss: () => void
    /** Buttons, the main one last. */
    actions: ReactNode
    children?: ReactNode
}

/** Open while it is mounted. */
export function Dialog({ title, message, onDismiss, actions, children }: DialogProps): JSX.Element {
    return (
        <Overlay label={title} placement="center" onDismiss={onDismiss}>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                <AppText role="heading" variant="heading">
                    {title}
                </AppText>
                {message !== undefined && <AppText tone="muted">{message}</AppText>}
                {children}
            </ScrollView>
            <View style={styles.actions}>{actions}</View>
        </Overlay>
    )
}

const styles = StyleSheet.create({
    content: { gap: SPACING.md, padding: PADDING, paddingBottom: SPACING.xs },
    actions: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'flex-end',
        gap: SPACING.xs,
        padding: PADDING,
        paddingTop: SPACING.md,
    },
})
