import type { JSX, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Icon, type IconName } from '@/components/atoms/Icon'
import { Touchable } from '@/components/atoms/Touchable'
import { SPACING, TOUCH_TARGET } from '@/theme'

export interface ListRowProps {
    title: string
    subtitle?: string
    icon?: IconName
    leading?: ReactNode
    trailing?: ReactNode
    isDestructive?: boolean
    /** Marks the current choice in a list of options. */
    isSelected?: boolean
    isDisabled?: boolean
    onPress?: () => void
}

/** A row of a menu, picker or settings list. Its container supplies the horizontal margin. */
export function ListRow({
    title,
    subtitle,
    icon,
    leading,
    trailing,
    isDestructive = false,
    isSelected,
    isDisabled = false,
    onPress,
}: ListRowProps): JSX.Element {
    const content = (
        <>
            {icon && <Icon name={icon} tone={isDestructive ? 'error' : 'muted'} />}
            {leading}
            <View style={styles.text}>
                <AppText variant="bodyStrong" tone={isDestructive ? 'error' : 'text'}>
                    {title}
                </AppText>
                {subtitle !== undefined && (
                    <AppText variant="caption" tone="muted">
                        {subtitle}
                    </AppText>
                )}
            </View>
            {trailing}
            {isSelected && <Icon name="check" tone="accent" />}
        </>
    )
    if (!onPress) return <View style={styles.row}>{content}</View>
    return (
        <Touchable
            aria-selected={isSelected}
            disabled={isDisabled}
            onPress={onPress}
            style={[styles.row, isDisabled && styles.disabled]}
        >
            {content}
        </Touchable>
    )
}

const styles = StyleSheet.create({
    row: {
        minHeight: TOUCH_TARGET + SPACING.xs,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        paddingVertical: SPACING.sm,
    },
    disabled: { opacity: 0.5 },
    text: { flex: 1 },
})
