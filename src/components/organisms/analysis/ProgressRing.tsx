import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle } from 'react-native-svg'
import { AppText } from '@/components/atoms/AppText'
import { useTheme } from '@/theme'

const SIZE = 184
const STROKE_WIDTH = 12
const CENTER = SIZE / 2
const RING_RADIUS = CENTER - STROKE_WIDTH / 2
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS

export interface ProgressRingProps {
    /** From 0 to 100. */
    percent: number
    caption: string
    isPaused: boolean
}

export function ProgressRing({ percent, caption, isPaused }: ProgressRingProps): JSX.Element {
    const { colors } = useTheme()
    const ring = { cx: CENTER, cy: CENTER, r: RING_RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH }
    const wholePercent = Math.floor(percent)
    return (
        <View
            accessible
            role="progressbar"
            aria-label="Analysis progress"
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={wholePercent}
            aria-valuetext={`${wholePercent}%, ${caption}`}
            style={styles.ring}
        >
            <View style={styles.drawing}>
                <Svg width={SIZE} height={SIZE}>
                    <Circle {...ring} stroke={colors.outline} />
                    <Circle
                        {...ring}
                        stroke={isPaused ? colors.neutral : colors.accent}
                        strokeLinecap="round"
                        strokeDasharray={[(CIRCUMFERENCE * percent) / 100, CIRCUMFERENCE]}
                    />
                </Svg>
            </View>
            <AppText variant="figureLarge" maxFontSizeMultiplier={1}>{`${wholePercent}%`}</AppText>
            <AppText variant="caption" tone="muted" maxFontSizeMultiplier={1.3}>
                {caption}
            </AppText>
        </View>
    )
}

const styles = StyleSheet.create({
    ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
    // The arc starts at the top.
    drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
})
