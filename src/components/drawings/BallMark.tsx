import type { JSX } from 'react'
import { Circle, G } from 'react-native-svg'
import { useTheme } from '@/theme'
import type { Point } from '@/types'
import { toDrawingPoint } from './drawingGeometry'

export interface BallMarkProps {
    /** In table coordinates. */
    position: Point
}

/** The ball with its tracking ring, for use inside `TableDrawing`. */
export function BallMark({ position }: BallMarkProps): JSX.Element {
    const { colors } = useTheme()
    const { x, y } = toDrawingPoint(position)
    return (
        <G>
            <Circle cx={x} cy={y} r={40} fill="none" stroke={colors.accent} strokeWidth={7} />
            <Circle cx={x} cy={y} r={19} fill={colors.ball} />
        </G>
    )
}
