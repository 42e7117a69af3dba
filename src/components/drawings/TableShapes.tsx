import type { JSX } from 'react'
import { Circle, G, Line, Path, Rect } from 'react-native-svg'
import { useTheme } from '@/theme'
import {
    type ByRod,
    type BySide,
    TABLE_LENGTH_MM,
    TABLE_RODS,
    TABLE_WIDTH_MM,
    type TableRod,
    type TeamColor,
} from '@/types'
import { getRodDrawingX } from './drawingGeometry'

const CENTER_X = TABLE_LENGTH_MM / 2
const CENTER_Y = TABLE_WIDTH_MM / 2
const MARKINGS_PATH = [
    `M${CENTER_X} 0V${TABLE_WIDTH_MM}`,
    'M0 160H190V520H0',
    `M${TABLE_LENGTH_MM} 160h-190V520h190`,
].join(' ')

/** The y of each figure relative to the center, in millimeters. */
const FIGURE_OFFSETS: ByRod<number[]> = {
    goalie: [0],
    defense: [-170, 170],
    midfield: [-272, -136, 0, 136, 272],
    attack: [-228, 0, 228],
}

export interface TableShapesProps {
    /** Red against blue by default. */
    colors?: BySide<TeamColor>
    /** Draws figures on neutral rods instead of rods in the teams' colors. */
    hasFigures?: boolean
    /** From 0, which hides a rod, to 1. */
    getRodOpacity?: (tableRod: TableRod) => number
}

/** The playfield, its markings and its rods as SVG elements, in millimeters. */
export function TableShapes({
    colors: sideColors = { A: 'red', B: 'blue' },
    hasFigures = false,
    getRodOpacity,
}: TableShapesProps): JSX.Element {
    const { colors, teamColors } = useTheme()
    return (
        <G>
            <Rect width={TABLE_LENGTH_MM} height={TABLE_WIDTH_MM} fill={colors.playfield} />
            <G fill="none" stroke={colors.playfieldLine} strokeWidth={4}>
                <Path d={MARKINGS_PATH} />
                <Circle cx={CENTER_X} cy={CENTER_Y} r={110} />
            </G>
            {TABLE_RODS.map((tableRod, index) => {
                const x = getRodDrawingX(index)
                const teamColor = teamColors[sideColors[tableRod.side]]
                const figureOffsets = hasFigures ? FIGURE_OFFSETS[tableRod.rod] : []
                return (
                    <G key={index} opacity={getRodOpacity?.(tableRod) ?? 1}>
                        <Line
                            x1={x}
                            x2={x}
                            y1={0}
                            y2={TABLE_WIDTH_MM}
                            stroke={hasFigures ? colors.neutral : teamColor}
                            strokeWidth={8}
                        />
                        {figureOffsets.map(offset => (
                            <Rect
                                key={offset}
                                x={x - 16}
                                y={CENTER_Y + offset - 30}
                                width={32}
                                height={60}
                                rx={12}
                                fill={teamColor}
                            />
                        ))}
                    </G>
                )
            })}
        </G>
    )
}
