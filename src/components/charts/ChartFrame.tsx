import { type JSX, type ReactNode, useState } from 'react'
import { View } from 'react-native'
import Svg from 'react-native-svg'

export interface ChartFrameProps {
    /** A sentence for the screen reader. */
    description: string
    height: number
    /** Returns SVG elements in density-independent pixels. */
    children: (width: number) => ReactNode
}

/** An SVG canvas as wide as its parent. */
export function ChartFrame({ description, height, children }: ChartFrameProps): JSX.Element {
    const [width, setWidth] = useState(0)
    return (
        <View
            accessible
            role="img"
            aria-label={description}
            style={{ height }}
            onLayout={event => setWidth(event.nativeEvent.layout.width)}
        >
            {width > 0 && (
                <Svg width="100%" height={height}>
                    {children(width)}
                </Svg>
            )}
        </View>
    )
}
