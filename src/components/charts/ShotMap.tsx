import type { JSX } from 'react'
import { G, Line, Polygon, Rect } from 'react-native-svg'
import { getRatio, type GoalPart, type MapMark, type Rate } from '@/statistics'
import { useTheme } from '@/theme'
import { GOAL_WIDTH_MM, TABLE_LENGTH_MM, TABLE_WIDTH_MM, type BySide } from '@/types'
import { BallPaths } from './BallPaths'
import { MapFrame } from './MapFrame'
import { RodLines } from './RodLines'

/** Left to right when the goal is at the top. */
export const GOAL_PARTS_FROM_LEFT: readonly GoalPart[] = ['far', 'middle', 'near']

const FAN_HEIGHT = 60
const FIELD_DEPTH = 420
/** A shot from beside a wall starts just outside the map. */
const VISIBLE_WIDTH = 540
const LEFT_X = (TABLE_WIDTH_MM - VISIBLE_WIDTH) / 2
/** Keeps the fans clear of the frame's rounded corners. */
const TOP_Y = -FAN_HEIGHT - 12
const FAN_GAP = 4
const LEFT_POST_X = (TABLE_WIDTH_MM - GOAL_WIDTH_MM) / 2

export interface ShotMapProps {
    description: string
    marks: readonly MapMark[]
    goalParts: Record<GoalPart, Rate>
    /** `A` is the shooting team. */
    colors: BySide<string>
}

/** Widens a third of the goal mouth to a third of the map, where its figures stand. */
function getFanPoints(index: number): string {
    const top = VISIBLE_WIDTH / 3
    const mouth = GOAL_WIDTH_MM / 3
    return [
        [LEFT_X + index * top + FAN_GAP, -FAN_HEIGHT],
        [LEFT_X + (index + 1) * top - FAN_GAP, -FAN_HEIGHT],
        [LEFT_POST_X + (index + 1) * mouth - FAN_GAP / 2, 0],
        [LEFT_POST_X + index * mouth + FAN_GAP / 2, 0],
    ].join(' ')
}

/** The attacking third with the goal at the top. A part that is scored in more is brighter. */
export function ShotMap({
    description,
    marks,
    goalParts,
    colors: rodColors,
}: ShotMapProps): JSX.Element {
    const { colors } = useTheme()
    const rotation = `translate(0 ${TABLE_LENGTH_MM}) rotate(-90)`
    return (
        <MapFrame
            description={description}
            viewBox={[LEFT_X, TOP_Y, VISIBLE_WIDTH, FIELD_DEPTH - TOP_Y]}
        >
            {GOAL_PARTS_FROM_LEFT.map((part, index) => {
                const ratio = getRatio(goalParts[part]) ?? 0
                return (
                    <G key={part}>
                        <Polygon
                            points={getFanPoints(index)}
                            fill={ratio > 0 ? colors.success : colors.neutral}
                            opacity={0.16 + 0.4 * ratio}
                        />
                        <Rect
                            x={LEFT_X + (index * VISIBLE_WIDTH) / 3 + FAN_GAP}
                            y={-FAN_HEIGHT}
                            width={VISIBLE_WIDTH / 3 - 2 * FAN_GAP}
                            height={5}
                            fill={ratio > 0 ? colors.success : colors.neutral}
                        />
                    </G>
                )
            })}
            <G transform={rotation}>
                <RodLines colors={rodColors} opacities={{ A: 0.7, B: 0.4 }} strokeWidth={4} />
            </G>
            <Line
                x1={LEFT_POST_X}
                x2={LEFT_POST_X + GOAL_WIDTH_MM}
                stroke={colors.muted}
                strokeWidth={5}
            />
            <G transform={rotation}>
                <BallPaths marks={marks} strokeWidth={3.2} />
            </G>
        </MapFrame>
    )
}
