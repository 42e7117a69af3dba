import { type JSX, useState } from 'react'
import { StyleSheet, TextInput, type TextInputProps } from 'react-native'
import { Icon } from '@/components/atoms/Icon'
import { IconButton } from '@/components/atoms/IconButton'
import { Row } from '@/components/atoms/Row'
import { createStyleHook, FONTS, RADIUS, SPACING, TOUCH_TARGET, useTheme } from '@/theme'

export interface SearchFieldProps extends Pick<TextInputProps, 'onSubmitEditing' | 'autoFocus'> {
    label: string
    onChangeText: (text: string) => void
}

/** Holds its own text, so that typing never waits for the list that it filters. */
export function SearchField({ label, onChangeText, ...inputProps }: SearchFieldProps): JSX.Element {
    const styles = useStyles()
    const { colors, isDark } = useTheme()
    const [text, setText] = useState('')

    function changeText(newText: string): void {
        setText(newText)
        onChangeText(newText)
    }

    return (
        <Row style={styles.field}>
            <Icon name="magnify" size={22} />
            <TextInput
                aria-label={label}
                value={text}
                onChangeText={changeText}
                placeholder={label}
                placeholderTextColor={colors.muted}
                selectionColor={colors.accent}
                keyboardAppearance={isDark ? 'dark' : 'light'}
                autoCapitalize="words"
                autoCorrect={false}
                returnKeyType="done"
                style={styles.input}
                {...inputProps}
            />
            {text !== '' && (
                <IconButton icon="close-circle" label="Clear" onPress={() => changeText('')} />
            )}
        </Row>
    )
}

const useStyles = createStyleHook(({ colors }) =>
    StyleSheet.create({
        field: {
            paddingLeft: SPACING.md,
            borderRadius: RADIUS.card,
            backgroundColor: colors.raised,
        },
        input: {
            flex: 1,
            minWidth: 0,
            minHeight: TOUCH_TARGET,
            fontFamily: FONTS.regular,
            fontSize: 16,
            color: colors.text,
            outlineWidth: 0,
            outlineStyle: 'solid',
        },
    }),
)
