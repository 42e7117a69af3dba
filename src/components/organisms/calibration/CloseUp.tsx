import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { useDerivedValue } from 'react-native-reanimated'
import { type DraggablePoints, usePointDrag } from '@/hooks/calibration/usePointDrag'
import { createStyleHook, RADIUS } from '@/theme'
import { Magnifier } from './Magnifier'

/** The frame's longer side in dp, about three times the width of a phone. */
const IMAGE_LENGTH = 1200

export interface CloseUpProps extends DraggablePoints {
    uri: string
    aspectRatio: number
    index: number
}

/** The surroundings of one point, enlarged. Dragging slides the image under the crosshair. */
export function CloseUp({ uri, aspectRatio, index, ...points }: CloseUpProps): JSX.Element {
    const styles = useStyles()
    const { livePoints } = points
    const width = IMAGE_LENGTH * Math.min(1, aspectRatio)
    const height = width / aspectRatio
    const gesture = usePointDrag(points, index, { x: -width, y: -height })
    const center = useDerivedValue(() => livePoints.get()[index])
    return (
        <View aria-hidden style={styles.fill}>
            <GestureDetector gesture={gesture}>
                <View collapsable={false} testID={`close-up-${index}`} style={styles.fill}>
                    <Magnifier
                        uri={uri}
                        imageSize={{ width, height }}
                        center={center}
                        style={styles.window}
                    />
                </View>
            </GestureDetector>
        </View>
    )
}

const useStyles = createStyleHook(({ colors }) =>
    StyleSheet.create({
        fill: { flex: 1 },
        window: { borderWidth: 1, borderColor: colors.outline, borderRadius: RADIUS.card },
    }),
)
