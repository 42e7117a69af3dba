import { range } from 'd3-array'
import { scaleLinear } from 'd3-scale'
import type { JSX } from 'react'
import { G, Line, Rect } from 'react-native-svg'
import { countBins, type HistogramScale, type Quartiles } from '@/statistics'
import { useTheme } from '@/theme'
import { ChartFrame } from './ChartFrame'
import { ChartText } from './ChartText'

const HEIGHT = 136
const BASELINE_Y = 114
const HIGHEST_BAR_Y = 20
const BAR_GAP = 2
/** A sparse histogram keeps low bars, so that single waits do not look like peaks. */
const MIN_COUNT_RANGE = 4
/** A wider number does not fit over its bar. */
const MAX_LABELED_COUNT = 99

export interface TempoHistogramProps {
    description: string
    /** In ascending order. */
    samplesMs: readonly number[]
    quartiles: Quartiles
    scale: HistogramScale
    color: string
}

/** Waits by length, with their middle half shaded. */
export function TempoHistogram({
    description,
    samplesMs,
    quartiles,
    scale,
    color,
}: TempoHistogramProps): JSX.Element {
    const { colors } = useTheme()
    const bins = countBins(samplesMs, scale)
    const maxCount = Math.max(MIN_COUNT_RANGE, ...bins)
    const getY = scaleLinear([0, maxCount], [BASELINE_Y, HIGHEST_BAR_Y])
    const hasOverflow = samplesMs[samplesMs.length - 1] > scale.rangeMs

    function renderChart(width: number): JSX.Element {
        const getX = scaleLinear([0, scale.rangeMs], [0, width]).clamp(true)
        const binWidth = width / bins.length
        return (
            <G>
                <Rect
                    x={getX(quartiles.lowerMs)}
                    width={Math.max(BAR_GAP, getX(quartiles.upperMs) - getX(quartiles.lowerMs))}
                    height={BASELINE_Y}
                    fill={color}
                    opacity={0.16}
                />
                {bins.map(
                    (count, index) =>
                        count > 0 && (
                            <G key={index}>
                                <Rect
                                    x={index * binWidth + BAR_GAP / 2}
                                    y={getY(count)}
                                    width={binWidth - BAR_GAP}
                                    height={BASELINE_Y - getY(count)}
                                    rx={3}
                                    fill={color}
                                />
                                {maxCount <= MAX_LABELED_COUNT && (
                                    <ChartText x={(index + 0.5) * binWidth} y={getY(count) - 9}>
                                        {String(count)}
                                    </ChartText>
                                )}
                            </G>
                        ),
                )}
                <Line x2={width} y1={BASELINE_Y} y2={BASELINE_Y} stroke={colors.outline} />
                {range(0, scale.rangeMs, scale.tickStepMs).map(tickMs => (
                    <ChartText
                        key={tickMs}
                        x={getX(tickMs)}
                        y={BASELINE_Y + 14}
                        anchor={tickMs === 0 ? 'start' : 'middle'}
                    >
                        {`${tickMs / 1000} s`}
                    </ChartText>
                ))}
                <ChartText x={width} y={BASELINE_Y + 14} anchor="end">
                    {`${scale.rangeMs / 1000}${hasOverflow ? '+' : ''} s`}
                </ChartText>
            </G>
        )
    }

    return (
        <ChartFrame description={description} height={HEIGHT}>
            {renderChart}
        </ChartFrame>
    )
}
