import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { G, Path } from 'react-native-svg'
import { useTheme } from '@/theme'
import type { CameraPosition } from '@/types'

/** In a 1600 × 900 frame. The margin leaves room for the walls and the goals. */
const OUTLINES: Record<CameraPosition, { border: string; centerLine: string; goals: string }> = {
    overhead: {
        border: 'M200 110H1400V790H200Z',
        centerLine: 'M800 110V790',
        goals: 'M200 348H160V552H200M1400 348H1440V552H1400',
    },
    behindGoal: {
        border: 'M570 130H1030L1270 790H330Z',
        centerLine: 'M491 347H1109',
        goals: 'M730 130V100H870V130M658 790V830H942V790',
    },
}

export interface FramingGuideProps {
    cameraPosition: CameraPosition
    isDimmed: boolean
}

/** Shows where the playfield belongs. Like the viewfinder, it fits a 16:9 frame in its parent. */
export function FramingGuide({ cameraPosition, isDimmed }: FramingGuideProps): JSX.Element {
    const { colors } = useTheme()
    const { border, centerLine, goals } = OUTLINES[cameraPosition]
    return (
        <View aria-hidden style={StyleSheet.absoluteFill}>
            <Svg width="100%" height="100%" viewBox="0 0 1600 900">
                <G fill="none" strokeLinejoin="round" opacity={isDimmed ? 0.35 : 1}>
                    <Path d={border + goals} stroke={colors.backdrop} strokeWidth={14} />
                    <Path d={border + goals} stroke={colors.accent} strokeWidth={7} />
                    <Path
                        d={centerLine}
                        stroke={colors.accent}
                        strokeWidth={5}
                        strokeDasharray="16 20"
                    />
                </G>
            </Svg>
        </View>
    )
}
