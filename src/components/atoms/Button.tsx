import type { JSX } from 'react'
import { ActivityIndicator, StyleSheet, type ViewProps } from 'react-native'
import { RADIUS, SPACING, TOUCH_TARGET, useTheme } from '@/theme'
import { AppText } from './AppText'
import { Icon, type IconName } from './Icon'
import { Touchable } from './Touchable'

export interface ButtonProps {
    label: string
    onPress: () => void
    variant?: 'filled' | 'outlined' | 'text'
    icon?: IconName
    isDestructive?: boolean
    isDisabled?: boolean
    /** Its action is running: a spinner replaces the icon, and presses are ignored. */
    isBusy?: boolean
    /** Less padding, for a button inside a row or card. */
    isCompact?: boolean
    accessibilityLabel?: string
    style?: ViewProps['style']
}

export function Button({
    label,
    onPress,
    variant = 'filled',
    icon,
    isDestructive = false,
    isDisabled = false,
    isBusy = false,
    isCompact = false,
    accessibilityLabel,
    style,
}: ButtonProps): JSX.Element {
    const { colors } = useTheme()
    const activeColor = isDestructive ? colors.error : colors.accent
    const shapeColor = isDisabled ? colors.raised : activeColor
    const activeLabelColor = variant === 'filled' ? colors.onAccent : activeColor
    const labelColor = isDisabled ? colors.neutral : activeLabelColor
    return (
        <Touchable
            aria-label={accessibilityLabel ?? label}
            aria-busy={isBusy}
            disabled={isDisabled || isBusy}
            onPress={onPress}
            style={[
                styles.button,
                isCompact && styles.compact,
                variant !== 'text' && { borderColor: shapeColor },
                variant === 'filled' && { backgroundColor: shapeColor },
                style,
            ]}
        >
            {isBusy && <ActivityIndicator aria-hidden color={labelColor} />}
            {icon && !isBusy && <Icon name={icon} size={20} color={labelColor} />}
            <AppText variant="button" color={labelColor} align="center" style={styles.label}>
                {label}
            </AppText>
        </Touchable>
    )
}

const styles = StyleSheet.create({
    button: {
        minHeight: TOUCH_TARGET,
        minWidth: 1.75 * TOUCH_TARGET,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.sm,
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.xs,
        borderWidth: 1,
        borderColor: 'transparent',
        borderRadius: RADIUS.pill,
    },
    compact: { minWidth: TOUCH_TARGET, paddingHorizontal: SPACING.md },
    label: { flexShrink: 1 },
})
