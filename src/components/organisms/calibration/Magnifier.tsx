import type { JSX } from 'react'
import { Image, StyleSheet, View, type ViewProps } from 'react-native'
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated'
import { VIDEO_BACKGROUND } from '@/components/organisms/video/videoStyles'
import type { Size } from '@/hooks/useMeasuredSize'
import { DARK_PALETTE } from '@/theme'
import type { Point } from '@/types'

const CROSSHAIR_LENGTH = 30

export interface MagnifierProps {
    uri: string
    /** The size at which the whole frame is drawn. */
    imageSize: Size
    /** The point under the crosshair, as fractions of the frame. */
    center: DerivedValue<Point>
    style?: ViewProps['style']
}

/** An enlarged part of a frame with a crosshair. It fills its parent. */
export function Magnifier({ uri, imageSize, center, style }: MagnifierProps): JSX.Element {
    const { width, height } = imageSize
    const offsetStyle = useAnimatedStyle(() => ({
        transform: [
            { translateX: -center.get().x * width },
            { translateY: -center.get().y * height },
        ],
    }))
    return (
        <View style={[styles.window, style]}>
            <Animated.View style={[styles.image, offsetStyle]}>
                <Image source={{ uri }} fadeDuration={0} style={{ width, height }} />
            </Animated.View>
            <View style={[styles.crosshair, styles.horizontal]} />
            <View style={[styles.crosshair, styles.vertical]} />
        </View>
    )
}

const styles = StyleSheet.create({
    window: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        backgroundColor: VIDEO_BACKGROUND,
        pointerEvents: 'none',
    },
    image: { position: 'absolute', left: '50%', top: '50%' },
    crosshair: {
        position: 'absolute',
        backgroundColor: DARK_PALETTE.accent,
        boxShadow: `0 0 2px ${VIDEO_BACKGROUND}`,
    },
    horizontal: { width: CROSSHAIR_LENGTH, height: 2 },
    vertical: { width: 2, height: CROSSHAIR_LENGTH },
})
