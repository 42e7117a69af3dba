import { type JSX, useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import Svg, { Rect } from 'react-native-svg'
import { useTheme } from '@/theme'

const GROWTH_DURATION_MS = 350

export interface BarProps {
    /** From 0 to 1. */
    fraction: number
    color: string
    height?: number
    /** The edge from which the bar grows. */
    origin?: 'left' | 'right'
    /** Draws the full length at once, for an image. */
    isStatic?: boolean
}

/** A decorative horizontal bar on a track. Reanimated skips its growth under Reduce Motion. */
export function Bar({
    fraction,
    color,
    height = 8,
    origin = 'left',
    isStatic = false,
}: BarProps): JSX.Element {
    const { colors } = useTheme()
    const shownFraction = useSharedValue(isStatic ? fraction : 0)
    useEffect(() => {
        shownFraction.set(withTiming(fraction, { duration: GROWTH_DURATION_MS }))
    }, [fraction, shownFraction])
    const direction = origin === 'left' ? -1 : 1
    const offset = useAnimatedStyle(() => ({
        transform: [{ translateX: `${direction * (1 - shownFraction.get()) * 100}%` }],
    }))
    return (
        <View aria-hidden style={[styles.track, { height, backgroundColor: colors.raised }]}>
            <Animated.View style={offset}>
                <Svg width="100%" height={height}>
                    <Rect width="100%" height={height} rx={CORNER_RADIUS} fill={color} />
                </Svg>
            </Animated.View>
        </View>
    )
}

const CORNER_RADIUS = 4

const styles = StyleSheet.create({
    track: { flex: 1, overflow: 'hidden', borderRadius: CORNER_RADIUS },
})
