import type { JSX } from 'react'
import { G, Rect } from 'react-native-svg'
import { type MapMark, WALL_MARGIN_MM } from '@/statistics'
import { useTheme } from '@/theme'
import { type BySide, TABLE_LENGTH_MM, TABLE_WIDTH_MM } from '@/types'
import { BallPaths } from './BallPaths'
import { ChartText } from './ChartText'
import { MapFrame } from './MapFrame'
import { RodLines } from './RodLines'

/** More paths than this hide each other. */
export const MAX_DRAWN_PASS_COUNT = 24

const LEFT_X = 300
/** Between the opposing defense and goalie, where no rod crosses a label. */
const LABEL_X = (7 / 8) * TABLE_LENGTH_MM

export interface PassMapProps {
    description: string
    marks: readonly MapMark[]
    /** `A` is the passing team, which attacks to the right. */
    colors: BySide<string>
}

export function PassMap({ description, marks, colors: rodColors }: PassMapProps): JSX.Element {
    const { colors } = useTheme()
    return (
        <MapFrame
            description={description}
            viewBox={[LEFT_X, 0, TABLE_LENGTH_MM - LEFT_X, TABLE_WIDTH_MM]}
        >
            <RodLines colors={rodColors} opacities={{ A: 0.7, B: 0.4 }} />
            {['Far wall', 'Near wall'].map((label, index) => {
                const y = index * (TABLE_WIDTH_MM - WALL_MARGIN_MM)
                return (
                    <G key={label}>
                        <Rect
                            y={y}
                            width={TABLE_LENGTH_MM}
                            height={WALL_MARGIN_MM}
                            fill={colors.text}
                            opacity={0.08}
                        />
                        <ChartText x={LABEL_X} y={y + WALL_MARGIN_MM / 2} size={32}>
                            {label}
                        </ChartText>
                    </G>
                )
            })}
            <BallPaths marks={marks} maxCount={MAX_DRAWN_PASS_COUNT} strokeWidth={5.5} />
        </MapFrame>
    )
}
