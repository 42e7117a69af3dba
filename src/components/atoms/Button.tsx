import type { JSX } from 'react'
import { StyleSheet, type ViewProps } from 'react-native'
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
            disabled={isDisabled}
            onPress={onPress}
            style={[
                styles.button,
                isCompact && styles.compact,
                variant !== 'text' && { borderColor: shapeColor },
                variant === 'filled' && { backgroundColor: shapeColor },
                style,
            ]}
        >
            {icon && <Icon name={icon} size={20} color={labelColor} />}
            <AppText variant="button" color={labelColor} align="center" style={styles.label}>
                {label}
            </AppText>
        </Touchable>
    )
}

const styles = StyleSheet.create({
    button: {
        minHeight: TOUCH_TARGET,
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
    compact: { paddingHorizontal: SPACING.md },
    label: { flexShrink: 1 },
})
