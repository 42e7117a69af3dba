import { type JSX, type ReactNode, useEffect, useRef } from 'react'
import { StyleSheet } from 'react-native'
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withSequence,
    withTiming,
} from 'react-native-reanimated'

const PEAK_SCALE = 1.2
const HALF_DURATION = { duration: 110 }

export interface ChangePulseProps {
    value: string
    children: ReactNode
}

/** Enlarges its content briefly when `value` changes. Reanimated skips it under Reduce Motion. */
export function ChangePulse({ value, children }: ChangePulseProps): JSX.Element {
    const scale = useSharedValue(1)
    const shownValue = useRef(value)
    useEffect(() => {
        if (shownValue.current === value) return
        shownValue.current = value
        scale.set(withSequence(withTiming(PEAK_SCALE, HALF_DURATION), withTiming(1, HALF_DURATION)))
    }, [scale, value])
    const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }))
    return <Animated.View style={[styles.content, scaleStyle]}>{children}</Animated.View>
}

const styles = StyleSheet.create({
    content: { alignSelf: 'flex-start' },
})
