import type { JSX, ReactNode } from 'react'
import { Image, StyleSheet, View } from 'react-native'
import { useSharedValue } from 'react-native-reanimated'
import {
    fitFrameAndPoints,
    type FrameRect,
    type Margins,
} from '@/components/organisms/video/frameLayout'
import { videoStyles } from '@/components/organisms/video/videoStyles'
import type { DraggablePoints } from '@/hooks/calibration/usePointDrag'
import { type Size, useMeasuredSize } from '@/hooks/useMeasuredSize'
import { DARK_PALETTE, DARK_THEME, SPACING, ThemeContext } from '@/theme'
import type { Point } from '@/types'
import { DragMagnifier } from './DragMagnifier'
import { PointHandle } from './PointHandle'

/** Keeps a whole handle on the screen. */
export const HANDLE_MARGINS: Margins = { top: 26, bottom: 26, horizontal: 28 }

export interface FrameEditorProps extends DraggablePoints {
    uri: string | undefined
    aspectRatio: number
    /** Each gets a handle. */
    points: readonly Point[]
    getPointLabel: (index: number) => string
    isInvalid?: boolean
    /** The edges of the viewport that no handle rests in. */
    margins?: Margins
    /** Drawn between the frame and the handles. */
    renderLayer: (frame: FrameRect, viewport: Size) => ReactNode
}

/** A still frame with draggable points. It zooms out when a point is dropped beyond its margins. */
export function FrameEditor({
    uri,
    aspectRatio,
    points,
    getPointLabel,
    isInvalid = false,
    margins = HANDLE_MARGINS,
    renderLayer,
    livePoints,
    movePoint,
}: FrameEditorProps): JSX.Element {
    const [viewport, handleLayout] = useMeasuredSize()
    const activeIndex = useSharedValue<number | null>(null)
    const frame = fitFrameAndPoints(viewport, aspectRatio, points, margins)
    const dragProps = { frame, livePoints, activeIndex }
    return (
        <View testID="frame-viewport" style={videoStyles.viewport} onLayout={handleLayout}>
            {uri !== undefined && frame.width > 0 && (
                <ThemeContext value={DARK_THEME}>
                    <Image
                        testID="frame-image"
                        source={{ uri }}
                        fadeDuration={0}
                        style={[styles.image, frame]}
                    />
                    {renderLayer(frame, viewport)}
                    {points.map((point, index) => (
                        <PointHandle
                            key={index}
                            label={getPointLabel(index)}
                            index={index}
                            point={point}
                            color={isInvalid ? DARK_PALETTE.error : DARK_PALETTE.accent}
                            movePoint={movePoint}
                            {...dragProps}
                        />
                    ))}
                    {points.length > 0 && (
                        <DragMagnifier
                            uri={uri}
                            minTop={margins.top - SPACING.lg}
                            viewport={viewport}
                            {...dragProps}
                        />
                    )}
                </ThemeContext>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    image: { position: 'absolute' },
})
