import type { JSX } from 'react'
import { G, Line } from 'react-native-svg'
import { getRodDrawingX } from '@/components/drawings/drawingGeometry'
import { TableShapes } from '@/components/drawings/TableShapes'
import { type BySide, TABLE_RODS, TABLE_WIDTH_MM } from '@/types'

export interface RodLinesProps {
    /** Any color, since a player's own rods have no team color. */
    colors: BySide<string>
    opacities: BySide<number>
    strokeWidth?: number
}

/** The playfield with its rods as plain lines, under a map's marks. */
export function RodLines({ colors, opacities, strokeWidth = 6 }: RodLinesProps): JSX.Element {
    return (
        <G>
            <TableShapes getRodOpacity={() => 0} />
            {TABLE_RODS.map(({ side }, index) => (
                <Line
                    key={index}
                    x1={getRodDrawingX(index)}
                    x2={getRodDrawingX(index)}
                    y2={TABLE_WIDTH_MM}
                    stroke={colors[side]}
                    strokeWidth={strokeWidth}
                    opacity={opacities[side]}
                />
            ))}
        </G>
    )
}
