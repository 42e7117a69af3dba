import type { JSX } from 'react'
import { G, Rect } from 'react-native-svg'
import type { MapMark } from '@/statistics'
import { useTheme } from '@/theme'
import { type BySide, GOAL_WIDTH_MM, TABLE_LENGTH_MM, TABLE_WIDTH_MM } from '@/types'
import { BallPaths } from './BallPaths'
import { MapFrame } from './MapFrame'
import { RodLines } from './RodLines'

/** All shots end in the narrow goal mouth, where more paths than this hide each other. */
export const MAX_DRAWN_SHOT_COUNT = 12

const FIELD_DEPTH = 405
const GOAL_DEPTH = 34
const END_WALL_DEPTH = 48

export interface ShotMapProps {
    description: string
    marks: readonly MapMark[]
    /** `A` is the shooting team. */
    colors: BySide<string>
}

/** The attacking third from above, with the goal at the top. */
export function ShotMap({ description, marks, colors: rodColors }: ShotMapProps): JSX.Element {
    const { colors } = useTheme()
    return (
        <MapFrame
            description={description}
            viewBox={[0, -END_WALL_DEPTH, TABLE_WIDTH_MM, FIELD_DEPTH + END_WALL_DEPTH]}
        >
            <Rect
                y={-END_WALL_DEPTH}
                width={TABLE_WIDTH_MM}
                height={END_WALL_DEPTH}
                fill={colors.raised}
            />
            <Rect
                x={(TABLE_WIDTH_MM - GOAL_WIDTH_MM) / 2}
                y={-GOAL_DEPTH}
                width={GOAL_WIDTH_MM}
                height={2 * GOAL_DEPTH}
                rx={10}
                fill={colors.background}
                stroke={colors.muted}
                strokeWidth={6}
            />
            <G transform={`translate(0 ${TABLE_LENGTH_MM}) rotate(-90)`}>
                <RodLines colors={rodColors} opacities={{ A: 0.7, B: 0.4 }} strokeWidth={4} />
                <BallPaths marks={marks} maxCount={MAX_DRAWN_SHOT_COUNT} strokeWidth={3.4} />
            </G>
        </MapFrame>
    )
}
