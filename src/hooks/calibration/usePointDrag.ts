import { type PanGesture, usePanGesture } from 'react-native-gesture-handler'
import { clamp, type SharedValue, useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import type { Point } from '@/types'

/** A point may lie outside the frame by this share of it, as a corner behind a wall does. */
const MAX_FRAME_OVERSHOOT = 0.5

/** Points on a frame, as its fractions, that the user drags on the UI thread. */
export interface DraggablePoints {
    livePoints: SharedValue<readonly Point[]>
    /** Called when a drag ends. */
    movePoint: (index: number, point: Point) => void
}

export function limitPoint({ x, y }: Point): Point {
    'worklet'
    return {
        x: clamp(x, -MAX_FRAME_OVERSHOOT, 1 + MAX_FRAME_OVERSHOOT),
        y: clamp(y, -MAX_FRAME_OVERSHOOT, 1 + MAX_FRAME_OVERSHOOT),
    }
}

/**
 * Moves the point at `index` by the finger's translation divided by `frameScale`, the dp that the
 * whole frame spans on each axis. `activeIndex` holds `index` during the touch, and then null.
 */
export function usePointDrag(
    { livePoints, movePoint }: DraggablePoints,
    index: number,
    frameScale: Point,
    activeIndex?: SharedValue<number | null>,
): PanGesture {
    const startPoint = useSharedValue<Point>({ x: 0, y: 0 })
    return usePanGesture({
        minDistance: 0,
        onBegin: () => {
            'worklet'
            startPoint.set(livePoints.get()[index])
            activeIndex?.set(index)
        },
        onUpdate: ({ translationX, translationY }) => {
            'worklet'
            const movedPoint = limitPoint({
                x: startPoint.get().x + translationX / frameScale.x,
                y: startPoint.get().y + translationY / frameScale.y,
            })
            livePoints.set(livePoints.get().map((point, i) => (i === index ? movedPoint : point)))
        },
        onDeactivate: () => {
            'worklet'
            scheduleOnRN(movePoint, index, livePoints.get()[index])
        },
        onFinalize: () => {
            'worklet'
            activeIndex?.set(null)
        },
    })
}
