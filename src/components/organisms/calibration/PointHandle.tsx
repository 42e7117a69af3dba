import type { JSX } from 'react'
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated'
import { type FrameRect, toViewportPoint } from '@/components/organisms/video/frameLayout'
import { type DraggablePoints, limitPoint, usePointDrag } from '@/hooks/calibration/usePointDrag'
import { applyOpacity, RADIUS, TOUCH_TARGET } from '@/theme'
import type { Point } from '@/types'

const RING_SIZE = 40
const DOT_SIZE = 6
/** As a share of the frame. */
const ACCESSIBILITY_STEP = 0.01
const ACCESSIBILITY_ACTIONS = [
    { name: 'increment', label: 'Move right', direction: { x: 1, y: 0 } },
    { name: 'decrement', label: 'Move left', direction: { x: -1, y: 0 } },
    { name: 'moveUp', label: 'Move up', direction: { x: 0, y: -1 } },
    { name: 'moveDown', label: 'Move down', direction: { x: 0, y: 1 } },
]

export interface PointHandleProps extends DraggablePoints {
    label: string
    index: number
    /** The point at `index` as of the last drag's end. */
    point: Point
    frame: FrameRect
    color: string
    activeIndex: SharedValue<number | null>
}

/** A point on the frame that is moved by dragging, or in steps with a screen reader. */
export function PointHandle({
    label,
    index,
    point,
    frame,
    color,
    activeIndex,
    livePoints,
    movePoint,
}: PointHandleProps): JSX.Element {
    const frameScale = { x: frame.width, y: frame.height }
    const gesture = usePointDrag({ livePoints, movePoint }, index, frameScale, activeIndex)
    const positionStyle = useAnimatedStyle(() => {
        const { x, y } = toViewportPoint(frame, livePoints.get()[index])
        return { transform: [{ translateX: x }, { translateY: y }] }
    })

    function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
        const action = ACCESSIBILITY_ACTIONS.find(({ name }) => name === nativeEvent.actionName)
        if (!action) return
        const x = point.x + action.direction.x * ACCESSIBILITY_STEP
        const y = point.y + action.direction.y * ACCESSIBILITY_STEP
        movePoint(index, limitPoint({ x, y }))
    }

    return (
        <GestureDetector gesture={gesture}>
            <Animated.View
                accessible
                role="slider"
                aria-label={label}
                aria-valuetext={`${Math.round(point.x * 100)}% from the left, ${Math.round(point.y * 100)}% from the top`}
                accessibilityActions={ACCESSIBILITY_ACTIONS.map(
                    ({ direction, ...action }) => action,
                )}
                onAccessibilityAction={handleAccessibilityAction}
                style={[styles.target, positionStyle]}
            >
                <View
                    style={[
                        styles.ring,
                        { borderColor: color, backgroundColor: applyOpacity(color, 0.2) },
                    ]}
                >
                    <View style={[styles.dot, { backgroundColor: color }]} />
                </View>
            </Animated.View>
        </GestureDetector>
    )
}

const styles = StyleSheet.create({
    target: {
        position: 'absolute',
        left: -TOUCH_TARGET / 2,
        top: -TOUCH_TARGET / 2,
        width: TOUCH_TARGET,
        height: TOUCH_TARGET,
        alignItems: 'center',
        justifyContent: 'center',
    },
    ring: {
        width: RING_SIZE,
        height: RING_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 2,
        borderRadius: RADIUS.pill,
    },
    dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADIUS.pill },
})
