import type { JSX } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { COMPACT_MAX_FONT_SCALE, createStyleHook, RADIUS, SPACING, TOUCH_TARGET } from '@/theme'
import { AppText } from './AppText'
import { Icon, type IconName } from './Icon'
import { Touchable } from './Touchable'

export interface ChipProps {
    /** May be empty beside an icon. */
    label: string
    icon?: IconName
    /** A `button` opens a picker, and is selected while the picker's filter is active. */
    role?: 'radio' | 'button'
    accessibilityLabel?: string
    isSelected: boolean
    onPress: () => void
    style?: ViewProps['style']
}

/** One choice of several. Its touch target is taller than its outline. */
export function Chip({
    label,
    icon,
    role = 'radio',
    accessibilityLabel = label,
    isSelected,
    onPress,
    style,
}: ChipProps): JSX.Element {
    const styles = useStyles()
    const tone = isSelected ? 'onAccent' : 'text'
    return (
        <Touchable
            role={role}
            aria-checked={role === 'radio' ? isSelected : undefined}
            aria-label={accessibilityLabel}
            onPress={onPress}
            style={[styles.target, style]}
        >
            <View style={[styles.chip, isSelected && styles.selected]}>
                {icon && <Icon name={icon} size={18} tone={tone} />}
                {label !== '' && (
                    <AppText
                        style={styles.label}
                        variant="bodyStrong"
                        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                        tone={tone}
                        align="center"
                    >
                        {label}
                    </AppText>
                )}
            </View>
        </Touchable>
    )
}

const useStyles = createStyleHook(({ colors }) =>
    StyleSheet.create({
        target: {
            minHeight: TOUCH_TARGET,
            minWidth: TOUCH_TARGET,
            justifyContent: 'center',
            paddingVertical: SPACING.xs,
        },
        chip: {
            flexDirection: 'row',
            alignItems: 'center',
            justifyContent: 'center',
            gap: SPACING.xs,
            paddingHorizontal: SPACING.md,
            paddingVertical: SPACING.sm,
            borderWidth: 1,
            borderColor: colors.outline,
            borderRadius: RADIUS.control,
        },
        label: { flexShrink: 1 },
        selected: { borderColor: colors.accent, backgroundColor: colors.accent },
    }),
)
