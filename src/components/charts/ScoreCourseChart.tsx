import { scaleLinear } from 'd3-scale'
import { curveStepAfter, line } from 'd3-shape'
import type { JSX } from 'react'
import { Circle, G, Line, Path } from 'react-native-svg'
import { useTheme } from '@/theme'
import { type BySide, type Goal, SIDES, type TimeRange } from '@/types'
import { formatVideoTime } from '@/utils/formatTime'
import { ChartFrame } from './ChartFrame'
import { ChartText } from './ChartText'

const HEIGHT = 156
const TOP_Y = 10
const BASELINE_Y = 130
const AXIS_WIDTH = 24
/** Keeps both lines visible while the score is level. */
const LINE_OFFSETS: BySide<number> = { A: -1.5, B: 1.5 }
/** A single goal does not climb the whole chart. */
const MIN_SCORE_RANGE = 3
/** More dots than this run into each other. */
const MAX_DOTTED_GOAL_COUNT = 24

export interface ScoreCourseChartProps {
    description: string
    range: TimeRange
    /** In time order. */
    goals: readonly Pick<Goal, 'tMs' | 'team'>[]
    /** The times at which a lineup changed. */
    changesMs: readonly number[]
    colors: BySide<string>
}

/** Each team's running score over the time of the set. */
export function ScoreCourseChart({
    description,
    range,
    goals,
    changesMs,
    colors: sideColors,
}: ScoreCourseChartProps): JSX.Element {
    const { colors } = useTheme()
    const courses = SIDES.map(side => ({ side, scored: goals.filter(({ team }) => team === side) }))
    const maxScore = Math.max(MIN_SCORE_RANGE, ...courses.map(({ scored }) => scored.length))
    const getY = scaleLinear([0, maxScore], [BASELINE_Y, TOP_Y])
    const durationMs = range.endMs - range.startMs

    function renderChart(width: number): JSX.Element {
        const getX = scaleLinear([range.startMs, range.endMs], [AXIS_WIDTH, width - 4]).clamp(true)
        return (
            <G>
                {getY.ticks(Math.min(4, maxScore)).map(score => (
                    <G key={score} transform={`translate(0 ${getY(score)})`}>
                        <Line x1={AXIS_WIDTH} x2={width} stroke={colors.outline} opacity={0.6} />
                        <ChartText x={0} y={0} anchor="start">
                            {String(score)}
                        </ChartText>
                    </G>
                ))}
                {changesMs.map(tMs => (
                    <Path
                        key={tMs}
                        d={`M${getX(tMs)} ${TOP_Y}V${BASELINE_Y}`}
                        stroke={colors.neutral}
                        strokeDasharray={[3, 4]}
                    />
                ))}
                {courses.map(({ side, scored }) => {
                    const toPoint = (tMs: number, score: number): [number, number] => [
                        getX(tMs),
                        getY(score) + LINE_OFFSETS[side],
                    ]
                    const points = scored.map(({ tMs }, index) => toPoint(tMs, index + 1))
                    const outline = line().curve(curveStepAfter)([
                        toPoint(range.startMs, 0),
                        ...points,
                        toPoint(range.endMs, scored.length),
                    ])
                    return (
                        <G key={side} fill={sideColors[side]}>
                            <Path
                                d={outline ?? ''}
                                fill="none"
                                stroke={sideColors[side]}
                                strokeWidth={2.5}
                                strokeLinejoin="round"
                            />
                            {goals.length <= MAX_DOTTED_GOAL_COUNT &&
                                points.map(([x, y], index) => (
                                    <Circle key={index} cx={x} cy={y} r={4} />
                                ))}
                        </G>
                    )
                })}
                {(['start', 'middle', 'end'] as const).map((anchor, index) => (
                    <ChartText
                        key={anchor}
                        x={AXIS_WIDTH + ((width - AXIS_WIDTH) * index) / 2}
                        y={BASELINE_Y + 17}
                        anchor={anchor}
                    >
                        {formatVideoTime((durationMs * index) / 2)}
                    </ChartText>
                ))}
            </G>
        )
    }

    return (
        <ChartFrame description={description} height={HEIGHT}>
            {renderChart}
        </ChartFrame>
    )
}
