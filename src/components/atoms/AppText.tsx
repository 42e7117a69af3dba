import type { JSX } from 'react'
import { Text, type TextProps } from 'react-native'
import { TYPE_SCALE, useTheme, type Palette, type TextVariant } from '@/theme'

/** Text of this size or more is legible already, so the system font size scales it less. */
const LARGE_FONT_SIZE = 28
const LARGE_FONT_MAX_SCALE = 1.3

export interface AppTextProps extends TextProps {
    variant?: TextVariant
    tone?: keyof Palette
    /** Overrides `tone`, for a team's color. */
    color?: string
    align?: 'left' | 'center' | 'right'
}

export function AppText({
    variant = 'body',
    tone = 'text',
    color,
    align,
    style,
    ...textProps
}: AppTextProps): JSX.Element {
    const { colors } = useTheme()
    const typeStyle = TYPE_SCALE[variant]
    return (
        <Text
            maxFontSizeMultiplier={typeStyle.fontSize >= LARGE_FONT_SIZE ? LARGE_FONT_MAX_SCALE : 2}
            style={[typeStyle, { color: color ?? colors[tone], textAlign: align }, style]}
            {...textProps}
        />
    )
}
