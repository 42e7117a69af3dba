import type { JSX, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Icon, type IconName } from '@/components/atoms/Icon'
import { applyOpacity, RADIUS, SPACING, useTheme } from '@/theme'

export interface NoticeProps {
    icon: IconName
    title?: string
    message: string
    tone?: 'muted' | 'accent' | 'link' | 'success' | 'warning' | 'error'
    /** Actions under the message. */
    children?: ReactNode
}

/** A tinted message inside a screen, card or dialog. */
export function Notice({
    icon,
    title,
    message,
    tone = 'warning',
    children,
}: NoticeProps): JSX.Element {
    const { colors } = useTheme()
    // A tint alone would turn gray on the light theme's background.
    const surface = {
        backgroundColor: colors.surface,
        borderColor: applyOpacity(colors[tone], 0.35),
    }
    const tint = { backgroundColor: applyOpacity(colors[tone], 0.07) }
    return (
        <View style={[styles.notice, surface]}>
            <View style={[StyleSheet.absoluteFill, tint]} />
            <Icon name={icon} size={22} tone={tone} />
            <View style={styles.text}>
                {title !== undefined && (
                    <AppText variant="bodyStrong" tone={tone}>
                        {title}
                    </AppText>
                )}
                <AppText>{message}</AppText>
                {children}
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    notice: {
        flexDirection: 'row',
        gap: SPACING.md,
        padding: SPACING.md,
        overflow: 'hidden',
        borderWidth: 1,
        borderRadius: RADIUS.card,
    },
    text: { flex: 1, gap: 2 },
})
