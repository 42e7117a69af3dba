import { area, curveBumpX } from 'd3-shape'
import type { JSX } from 'react'
import { G, Path } from 'react-native-svg'
import { useTheme } from '@/theme'
import { formatInteger } from '@/utils/formatNumber'
import { ChartFrame } from './ChartFrame'
import { ChartText } from './ChartText'

const HEIGHT = 92
const BAND_HEIGHT = 60
const BAND_CENTER_Y = HEIGHT - BAND_HEIGHT / 2
const STAGE_GAP = 2
/** The share of a stage's width before it starts to narrow to the next. */
const FLAT_SHARE = 0.55

export interface FunnelChartProps {
    description: string
    /** Each stage's count, at most that of the stage before. */
    counts: readonly number[]
    /** The count that fills the band, so that several funnels share a scale. */
    maxCount: number
    color: string
}

export function FunnelChart({
    description,
    counts,
    maxCount,
    color,
}: FunnelChartProps): JSX.Element {
    const { colors } = useTheme()
    const getHalfHeight = (count: number): number =>
        Math.max(0.5, ((count / Math.max(1, maxCount)) * BAND_HEIGHT) / 2)
    const createBand = area()
        .curve(curveBumpX)
        .y0(([, count]) => BAND_CENTER_Y - getHalfHeight(count))
        .y1(([, count]) => BAND_CENTER_Y + getHalfHeight(count))

    return (
        <ChartFrame description={description} height={HEIGHT}>
            {width =>
                counts.map((count, index) => {
                    const stageWidth = (width + STAGE_GAP) / counts.length
                    const x = index * stageWidth
                    const band = createBand([
                        [x, count],
                        [x + stageWidth * FLAT_SHARE, count],
                        [x + stageWidth - STAGE_GAP, counts[index + 1] ?? count],
                    ])
                    return (
                        <G key={index}>
                            <ChartText
                                x={x}
                                y={14}
                                anchor="start"
                                size={22}
                                font="condensedBold"
                                color={colors.text}
                            >
                                {formatInteger(count)}
                            </ChartText>
                            <Path
                                d={band ?? ''}
                                fill={color}
                                opacity={0.25 + (0.75 * (index + 1)) / counts.length}
                            />
                        </G>
                    )
                })
            }
        </ChartFrame>
    )
}
