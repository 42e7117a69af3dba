import type { JSX } from 'react'
import { Text } from 'react-native-svg'
import { FONTS, useTheme } from '@/theme'

export interface ChartTextProps {
    children: string
    x: number
    /** The vertical center of the digits. */
    y: number
    anchor?: 'start' | 'middle' | 'end'
    size?: number
    font?: keyof typeof FONTS
    color?: string
}

/** Half the height of a digit, as a fraction of the font size. */
const BASELINE_OFFSET = 0.35

export function ChartText({
    children,
    x,
    y,
    anchor = 'middle',
    size = 12,
    font = 'regular',
    color,
}: ChartTextProps): JSX.Element {
    const { colors } = useTheme()
    return (
        <Text
            x={x}
            y={y + size * BASELINE_OFFSET}
            textAnchor={anchor}
            fontFamily={FONTS[font]}
            fontSize={size}
            fill={color ?? colors.muted}
        >
            {children}
        </Text>
    )
}
