import range from 'lodash/range'
import type { JSX } from 'react'
import { G, Line, Path, Rect } from 'react-native-svg'
import { getRatio, type GoalPart, type Rate } from '@/statistics'
import { useTheme } from '@/theme'
import { ChartFrame } from './ChartFrame'
import { GOAL_PARTS_FROM_LEFT, layOutShotMarks } from './goalMouthLayout'
import { OutcomeMark } from './OutcomeMark'

const HEIGHT = 104
const POST_WIDTH = 5
const CORNER_RADIUS = 10
const MARK_PADDING = 6

export interface GoalMouthChartProps {
    description: string
    goalParts: Record<GoalPart, Rate>
}

/** The goal as the shooter sees it, with the shots stacked in each third. */
export function GoalMouthChart({ description, goalParts }: GoalMouthChartProps): JSX.Element {
    const { colors } = useTheme()
    return (
        <ChartFrame description={description} height={HEIGHT}>
            {width => {
                const partWidth = (width - 2 * POST_WIDTH) / GOAL_PARTS_FROM_LEFT.length
                const { cellSize, marksByPart } = layOutShotMarks(goalParts, {
                    width: partWidth - 2 * MARK_PADDING,
                    height: HEIGHT - POST_WIDTH - 2 * MARK_PADDING,
                })
                return (
                    <>
                        {GOAL_PARTS_FROM_LEFT.map((part, partIndex) => (
                            <G
                                key={part}
                                transform={`translate(${POST_WIDTH + partIndex * partWidth} ${POST_WIDTH})`}
                            >
                                <Rect width={partWidth} height={HEIGHT} fill={colors.background} />
                                <Rect
                                    width={partWidth}
                                    height={HEIGHT}
                                    fill={colors.success}
                                    opacity={0.2 * (getRatio(goalParts[part]) ?? 0)}
                                />
                                {marksByPart[part].map(({ x, y, isGoal }, index) => (
                                    <OutcomeMark
                                        key={index}
                                        x={MARK_PADDING + x}
                                        y={MARK_PADDING + y}
                                        radius={0.36 * cellSize}
                                        isSuccess={isGoal}
                                    />
                                ))}
                            </G>
                        ))}
                        {range(1, GOAL_PARTS_FROM_LEFT.length).map(index => (
                            <Line
                                key={index}
                                x1={POST_WIDTH + index * partWidth}
                                x2={POST_WIDTH + index * partWidth}
                                y2={HEIGHT}
                                stroke={colors.neutral}
                                strokeDasharray={[3, 4]}
                            />
                        ))}
                        <Path
                            d={getFramePath(width)}
                            fill="none"
                            stroke={colors.muted}
                            strokeWidth={POST_WIDTH}
                        />
                    </>
                )
            }}
        </ChartFrame>
    )
}

/** The two posts and the crossbar. */
function getFramePath(width: number): string {
    const inset = POST_WIDTH / 2
    const right = width - inset
    return [
        `M${inset} ${HEIGHT}V${CORNER_RADIUS}Q${inset} ${inset} ${CORNER_RADIUS} ${inset}`,
        `H${width - CORNER_RADIUS}Q${right} ${inset} ${right} ${CORNER_RADIUS}V${HEIGHT}`,
    ].join('')
}
