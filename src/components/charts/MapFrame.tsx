import type { JSX, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg from 'react-native-svg'
import { RADIUS } from '@/theme'

export interface MapFrameProps {
    /** A sentence for the screen reader. */
    description: string
    /** The visible part, in millimeters of the table. */
    viewBox: readonly [x: number, y: number, width: number, height: number]
    children: ReactNode
}

/** A cropped part of the table drawing, as wide as its parent. */
export function MapFrame({ description, viewBox, children }: MapFrameProps): JSX.Element {
    const [, , width, height] = viewBox
    return (
        <View
            accessible
            role="img"
            aria-label={description}
            style={[styles.frame, { aspectRatio: width / height }]}
        >
            <Svg width="100%" height="100%" viewBox={viewBox.join(' ')}>
                {children}
            </Svg>
        </View>
    )
}

const styles = StyleSheet.create({
    frame: { width: '100%', overflow: 'hidden', borderRadius: RADIUS.control },
})
