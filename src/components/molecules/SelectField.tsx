import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Icon, type IconName } from '@/components/atoms/Icon'
import { Touchable } from '@/components/atoms/Touchable'
import { createStyleHook, RADIUS, SPACING } from '@/theme'

export interface SelectFieldProps {
    label: string
    /** Null shows `placeholder`. */
    value: string | null
    placeholder?: string
    onPress: () => void
    icon?: IconName
    hasError?: boolean
    /** For a field inside a card or dialog. */
    isNested?: boolean
    /** Replaces `label` for the screen reader. */
    accessibilityLabel?: string
}

/** A form field that opens a picker. */
export function SelectField({
    label,
    value,
    placeholder = 'Choose',
    onPress,
    icon,
    hasError = false,
    isNested = false,
    accessibilityLabel = label,
}: SelectFieldProps): JSX.Element {
    const styles = useStyles()
    return (
        <Touchable
            aria-label={`${accessibilityLabel}: ${value ?? placeholder}`}
            onPress={onPress}
            style={[styles.field, isNested && styles.nested, hasError && styles.invalid]}
        >
            {icon && <Icon name={icon} tone="link" />}
            <View style={styles.text}>
                <AppText variant="caption" tone={hasError ? 'error' : 'muted'}>
                    {label}
                </AppText>
                <AppText
                    variant="bodyStrong"
                    tone={value === null ? 'muted' : 'text'}
                    numberOfLines={2}
                >
                    {value ?? placeholder}
                </AppText>
            </View>
            <Icon name="chevron-down" size={20} />
        </Touchable>
    )
}

const useStyles = createStyleHook(({ colors }) =>
    StyleSheet.create({
        field: {
            flexDirection: 'row',
            alignItems: 'center',
            gap: SPACING.md,
            paddingHorizontal: SPACING.lg,
            paddingVertical: SPACING.md,
            borderWidth: 1,
            borderColor: colors.outline,
            borderRadius: RADIUS.card,
            backgroundColor: colors.surface,
        },
        nested: {
            gap: SPACING.sm,
            paddingLeft: SPACING.md,
            paddingRight: SPACING.sm,
            paddingVertical: SPACING.sm,
            borderColor: colors.raised,
            borderRadius: RADIUS.control,
            backgroundColor: colors.raised,
        },
        invalid: { borderColor: colors.error },
        text: { flex: 1 },
    }),
)
