import type { JSX, ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Icon, type IconName } from '@/components/atoms/Icon'
import { useLayout } from '@/hooks/useLayout'
import { createStyleHook, HINGE_GUTTER, type Palette, RADIUS, SPACING } from '@/theme'

const MAX_PART_WIDTH = 360

export interface EmptyStateProps {
    title: string
    message: string
    /** A drawing. Without one, `icon` is shown. */
    illustration?: ReactNode
    icon?: IconName
    iconTone?: keyof Palette
    /** Buttons that say what to do next. */
    children?: ReactNode
}

/** Fills a screen that has nothing to show, or that failed. */
export function EmptyState({
    title,
    message,
    illustration,
    icon = 'information-outline',
    iconTone = 'accent',
    children,
}: EmptyStateProps): JSX.Element {
    const styles = useStyles()
    const { isWide } = useLayout()
    const partStyle = [styles.part, isWide && styles.widePart]
    return (
        <ScrollView contentContainerStyle={[styles.content, isWide && styles.wideContent]}>
            <View style={partStyle}>
                {illustration ?? (
                    <View style={styles.iconDisc}>
                        <Icon name={icon} size={48} tone={iconTone} />
                    </View>
                )}
            </View>
            <View style={partStyle}>
                <AppText role="heading" variant="heading" align="center">
                    {title}
                </AppText>
                <AppText tone="muted" align="center">
                    {message}
                </AppText>
                <View style={styles.actions}>{children}</View>
            </View>
        </ScrollView>
    )
}

const useStyles = createStyleHook(({ colors }) =>
    StyleSheet.create({
        content: {
            flexGrow: 1,
            alignItems: 'center',
            justifyContent: 'center',
            gap: SPACING.xl,
            paddingHorizontal: SPACING.xxl,
            paddingVertical: SPACING.lg,
        },
        wideContent: { flexDirection: 'row', gap: HINGE_GUTTER },
        part: { width: '100%', maxWidth: MAX_PART_WIDTH, gap: SPACING.sm },
        widePart: { flex: 1 },
        iconDisc: {
            alignSelf: 'center',
            padding: SPACING.xl,
            borderRadius: RADIUS.pill,
            backgroundColor: colors.raised,
        },
        actions: { gap: SPACING.md, marginTop: SPACING.md },
    }),
)
