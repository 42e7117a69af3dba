import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler'
import type { FrameRect } from '@/components/organisms/video/frameLayout'
import type { Point } from '@/types'

export interface FrameTapTargetProps {
    label: string
    frame: FrameRect
    /** With fractions of the frame. A screen reader's activation taps the center. */
    onTap: (point: Point) => void
}

export function FrameTapTarget({ label, frame, onTap }: FrameTapTargetProps): JSX.Element {
    const gesture = useTapGesture({
        runOnJS: true,
        onActivate: ({ x, y }) => onTap({ x: x / frame.width, y: y / frame.height }),
    })
    return (
        <View style={[styles.position, frame]}>
            <GestureDetector gesture={gesture}>
                <View
                    accessible
                    role="button"
                    aria-label={label}
                    accessibilityActions={[{ name: 'activate' }]}
                    onAccessibilityAction={() => onTap({ x: 0.5, y: 0.5 })}
                    style={styles.target}
                />
            </GestureDetector>
        </View>
    )
}

const styles = StyleSheet.create({
    position: { position: 'absolute' },
    target: { flex: 1 },
})
