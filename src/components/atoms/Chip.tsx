import type { JSX } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { createStyleHook, RADIUS, SPACING, TOUCH_TARGET } from '@/theme'
import { AppText } from './AppText'
import { Touchable } from './Touchable'

export interface ChipProps {
    label: string
    isSelected: boolean
    onPress: () => void
    style?: ViewProps['style']
}

/** One choice of several. Its touch target is taller than its outline. */
export function Chip({ label, isSelected, onPress, style }: ChipProps): JSX.Element {
    const styles = useStyles()
    return (
        <Touchable
            role="radio"
            aria-checked={isSelected}
            aria-label={label}
            onPress={onPress}
            style={[styles.target, style]}
        >
            <View style={[styles.chip, isSelected && styles.selected]}>
                <AppText
                    variant="bodyStrong"
                    tone={isSelected ? 'onAccent' : 'text'}
                    align="center"
                >
                    {label}
                </AppText>
            </View>
        </Touchable>
    )
}

const useStyles = createStyleHook(({ colors }) =>
    StyleSheet.create({
        target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
        chip: {
            paddingHorizontal: SPACING.md,
            paddingVertical: SPACING.sm,
            borderWidth: 1,
            borderColor: colors.outline,
            borderRadius: RADIUS.control,
        },
        selected: { borderColor: colors.accent, backgroundColor: colors.accent },
    }),
)
