import type { JSX } from 'react'
import Svg, { Circle, G, Path } from 'react-native-svg'
import { useLayout } from '@/hooks/useLayout'
import { useTheme } from '@/theme'
import { TABLE_LENGTH_MM } from '@/types'
import { TableShapes } from './TableShapes'

const TABLE_WIDTH = 92
const SET_TOPS = [0, 62, 124]
const BRACKET_PATH = 'M100 26H128V150H100M100 88H160'
const TROPHY_PATH =
    'M200 58h40v24a20 20 0 0 1-40 0zM200 66h-11v6a13 13 0 0 0 12 13M240 66h11v6a13 13 0 0 1-12 13M220 102v16M206 119h28'

/** Three sets that lead to one trophy. */
export function BracketIllustration(): JSX.Element {
    const { colors } = useTheme()
    const { isNarrow } = useLayout()
    return (
        <Svg width="100%" height={isNarrow ? 120 : 176} viewBox="0 0 276 176">
            {SET_TOPS.map(top => (
                <G
                    key={top}
                    transform={`translate(2 ${top}) scale(${TABLE_WIDTH / TABLE_LENGTH_MM})`}
                >
                    <TableShapes hasFigures />
                </G>
            ))}
            <Path d={BRACKET_PATH} fill="none" stroke={colors.neutral} strokeWidth={2} />
            <Circle cx={220} cy={88} r={54} fill={colors.raised} />
            <Path
                d={TROPHY_PATH}
                fill="none"
                stroke={colors.accent}
                strokeWidth={5}
                strokeLinecap="round"
                strokeLinejoin="round"
            />
        </Svg>
    )
}
