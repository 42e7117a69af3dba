import type { JSX } from 'react'
import { Text, type TextProps } from 'react-native'
import { MAX_FONT_SCALES, type Palette, type TextVariant, TYPE_SCALE, useTheme } from '@/theme'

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
            maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
            style={[typeStyle, { color: color ?? colors[tone], textAlign: align }, style]}
            {...textProps}
        />
    )
}
