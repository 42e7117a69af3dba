import { pairs } from 'd3-array'
import { scaleLinear } from 'd3-scale'
import { area, line } from 'd3-shape'
import type { JSX } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { Circle, G, Line, Path } from 'react-native-svg'
import { getRatio, isSmallSample } from '@/statistics'
import type { TrendPoint } from '@/statistics/profile'
import { useTheme } from '@/theme'
import { ChartFrame } from './ChartFrame'
import { ChartText } from './ChartText'

const HEIGHT = 148
const TOP_Y = 10
const BASELINE_Y = 124
const AXIS_WIDTH = 36
/** Keeps the first and last dot inside the chart. */
const PLOT_INSET = 8
/** A narrower axis would magnify chance. */
const MIN_AXIS_RATIO = 0.4
/** Further from the center, the middle date would run into the first or last. */
const MAX_MIDDLE_LABEL_OFFSET_PERCENT = 12

export interface TrendChartProps {
    description: string
    /** Oldest first, at least one. */
    points: readonly TrendPoint[]
    selectedPoint: TrendPoint
    formatDate: (epochMs: number) => string
    describePoint: (point: TrendPoint) => string
    onSelect: (point: TrendPoint) => void
}

const isMeasured = ({ rate }: TrendPoint): boolean => rate.total > 0

/** A rate by date. The line breaks at 0 of 0, and a small sample has a hollow dot. */
export function TrendChart(props: TrendChartProps): JSX.Element {
    const { description, points, selectedPoint, formatDate, describePoint, onSelect } = props
    const { colors } = useTheme()
    const measuredPoints = points.filter(isMeasured)
    const firstAt = points[0].startAt
    const lastAt = points[points.length - 1].startAt
    const maxRatio = Math.max(MIN_AXIS_RATIO, ...points.map(({ rate }) => getRatio(rate) ?? 0))
    const yScale = scaleLinear([0, maxRatio], [BASELINE_Y, TOP_Y]).nice(4)
    const getY = ({ rate }: TrendPoint): number => yScale(getRatio(rate) ?? 0)

    // A point's touch target reaches halfway to its neighbors. The values are percent of the axis.
    const toPercent = scaleLinear([firstAt, lastAt], [0, 100])
    const boundaries = [
        0,
        ...pairs(measuredPoints, (left, right) => toPercent((left.startAt + right.startAt) / 2)),
        100,
    ]

    const middlePoint = points.find(
        ({ startAt }) => Math.abs(toPercent(startAt) - 50) <= MAX_MIDDLE_LABEL_OFFSET_PERCENT,
    )

    function renderChart(width: number): JSX.Element {
        const xScale = scaleLinear([firstAt, lastAt], [AXIS_WIDTH + PLOT_INSET, width - PLOT_INSET])
        const getX = ({ startAt }: TrendPoint): number => xScale(startAt)
        const outline = line(getX, getY).defined(isMeasured)(points)
        const surface = area(getX, BASELINE_Y, getY).defined(isMeasured)(points)
        return (
            <G>
                {yScale.ticks(4).map(ratio => (
                    <G key={ratio} transform={`translate(0 ${yScale(ratio)})`}>
                        <Line x1={AXIS_WIDTH} x2={width} stroke={colors.outline} opacity={0.6} />
                        <ChartText x={0} y={0} anchor="start">
                            {`${Math.round(100 * ratio)}%`}
                        </ChartText>
                    </G>
                ))}
                <Path d={surface ?? ''} fill={colors.accent} opacity={0.12} />
                <Path
                    d={outline ?? ''}
                    fill="none"
                    stroke={colors.accent}
                    strokeWidth={2.5}
                    strokeLinejoin="round"
                />
                <Circle
                    cx={getX(selectedPoint)}
                    cy={getY(selectedPoint)}
                    r={PLOT_INSET}
                    fill={colors.accent}
                    opacity={0.35}
                />
                {measuredPoints.map(point => (
                    <Circle
                        key={point.startAt}
                        cx={getX(point)}
                        cy={getY(point)}
                        r={3}
                        fill={isSmallSample(point.rate) ? colors.surface : colors.accent}
                        stroke={colors.accent}
                        strokeWidth={1.5}
                    />
                ))}
                {firstAt === lastAt ? (
                    <ChartText x={getX(points[0])} y={BASELINE_Y + 16}>
                        {formatDate(firstAt)}
                    </ChartText>
                ) : (
                    <>
                        <ChartText x={AXIS_WIDTH} y={BASELINE_Y + 16} anchor="start">
                            {formatDate(firstAt)}
                        </ChartText>
                        {middlePoint && (
                            <ChartText x={getX(middlePoint)} y={BASELINE_Y + 16}>
                                {formatDate(middlePoint.startAt)}
                            </ChartText>
                        )}
                        <ChartText x={width} y={BASELINE_Y + 16} anchor="end">
                            {formatDate(lastAt)}
                        </ChartText>
                    </>
                )}
            </G>
        )
    }

    return (
        <View>
            <ChartFrame description={description} height={HEIGHT}>
                {renderChart}
            </ChartFrame>
            <View style={styles.targets}>
                {measuredPoints.map((point, index) => (
                    <Pressable
                        key={point.startAt}
                        role="button"
                        aria-label={describePoint(point)}
                        onPress={() => onSelect(point)}
                        style={{ flex: boundaries[index + 1] - boundaries[index] }}
                    />
                ))}
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    targets: {
        position: 'absolute',
        top: 0,
        bottom: 0,
        left: AXIS_WIDTH,
        right: 0,
        flexDirection: 'row',
    },
})
