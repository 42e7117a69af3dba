import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { TextInput, type TextInputProps } from 'react-native-paper'
import { RADIUS, SPACING, useTheme } from '@/theme'
import { AppText } from './AppText'

export interface TextFieldProps extends Omit<TextInputProps, 'label' | 'error' | 'theme'> {
    label: string
    error?: string
    /** Shown when there is no error; it does not prevent saving. */
    warning?: string
}

export function TextField({ label, error, warning, ...inputProps }: TextFieldProps): JSX.Element {
    const { colors, isDark } = useTheme()
    const helperText = error ?? warning
    return (
        <View style={styles.field}>
            <TextInput
                mode="outlined"
                label={label}
                aria-label={label}
                error={error !== undefined}
                keyboardAppearance={isDark ? 'dark' : 'light'}
                outlineStyle={styles.outline}
                style={{ backgroundColor: colors.surface }}
                {...inputProps}
            />
            {helperText !== undefined && (
                <AppText role="alert" variant="caption" tone={error ? 'error' : 'warning'}>
                    {helperText}
                </AppText>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    field: { gap: SPACING.xs },
    outline: { borderRadius: RADIUS.control },
})
