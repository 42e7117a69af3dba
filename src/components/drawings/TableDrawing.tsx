import type { JSX, ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import Svg from 'react-native-svg'
import { RADIUS } from '@/theme'
import { TABLE_LENGTH_MM, TABLE_WIDTH_MM } from '@/types'
import { TableShapes, type TableShapesProps } from './TableShapes'

export interface TableDrawingProps extends TableShapesProps {
    /** A sentence for the screen reader. Without it the drawing is decorative. */
    description?: string
    /** SVG elements in millimeters, drawn over the table; see `toDrawingPoint`. */
    children?: ReactNode
    style?: ViewProps['style']
}

/** The table from above, as wide as its parent, with team A's goal on the left. */
export function TableDrawing({
    description,
    children,
    style,
    ...shapeProps
}: TableDrawingProps): JSX.Element {
    const isDescribed = description !== undefined
    return (
        <View
            accessible={isDescribed}
            role="img"
            aria-label={description}
            aria-hidden={!isDescribed}
            style={[styles.frame, style]}
        >
            <Svg width="100%" height="100%" viewBox={`0 0 ${TABLE_LENGTH_MM} ${TABLE_WIDTH_MM}`}>
                <TableShapes {...shapeProps} />
                {children}
            </Svg>
        </View>
    )
}

const styles = StyleSheet.create({
    frame: {
        width: '100%',
        aspectRatio: TABLE_LENGTH_MM / TABLE_WIDTH_MM,
        overflow: 'hidden',
        borderRadius: RADIUS.control,
    },
})
