import type { JSX } from 'react'
import { StyleSheet } from 'react-native'
import Animated, {
    clamp,
    type SharedValue,
    useAnimatedStyle,
    useDerivedValue,
} from 'react-native-reanimated'
import { type FrameRect, toViewportPoint } from '@/components/organisms/video/frameLayout'
import type { Size } from '@/hooks/useMeasuredSize'
import { DARK_PALETTE, RADIUS } from '@/theme'
import type { Point } from '@/types'
import { Magnifier } from './Magnifier'

const SIZE = 116
const ZOOM = 3
/** From the handle to the magnifier's center, which keeps it out from under the finger. */
const OFFSET = { x: 104, y: -56 }

export interface DragMagnifierProps {
    uri: string
    viewport: Size
    frame: FrameRect
    /** The top of the viewport that the screen's hint may cover. */
    minTop: number
    livePoints: SharedValue<readonly Point[]>
    activeIndex: SharedValue<number | null>
}

/** Shows what is under the finger while a handle is dragged. */
export function DragMagnifier({
    uri,
    viewport,
    frame,
    minTop,
    livePoints,
    activeIndex,
}: DragMagnifierProps): JSX.Element {
    const center = useDerivedValue(() => livePoints.get()[activeIndex.get() ?? 0])
    const positionStyle = useAnimatedStyle(() => {
        const { x, y } = toViewportPoint(frame, center.get())
        const offsetX = x < viewport.width / 2 ? OFFSET.x : -OFFSET.x
        return {
            opacity: activeIndex.get() === null ? 0 : 1,
            transform: [
                { translateX: clamp(x + offsetX - SIZE / 2, 0, viewport.width - SIZE) },
                { translateY: clamp(y + OFFSET.y - SIZE / 2, minTop, viewport.height - SIZE) },
            ],
        }
    })
    return (
        <Animated.View aria-hidden testID="magnifier" style={[styles.position, positionStyle]}>
            <Magnifier
                uri={uri}
                imageSize={{ width: frame.width * ZOOM, height: frame.height * ZOOM }}
                center={center}
                style={styles.lens}
            />
        </Animated.View>
    )
}

const styles = StyleSheet.create({
    position: { position: 'absolute', width: SIZE, height: SIZE, pointerEvents: 'none' },
    lens: { borderWidth: 2, borderColor: DARK_PALETTE.text, borderRadius: RADIUS.pill },
})
