import type { JSX } from 'react'
import { Circle, G, Line, Path } from 'react-native-svg'
import { toDrawingPoint } from '@/components/drawings/drawingGeometry'
import type { MapMark } from '@/statistics'
import { useTheme } from '@/theme'

/** More paths than this hide each other. */
export const MAX_DRAWN_MARK_COUNT = 40

export interface BallPathsProps {
    marks: readonly MapMark[]
    /** The line width in millimeters of the table. */
    strokeWidth: number
}

/** The latest shots or passes: a line and a dot for a success, dashes and a cross otherwise. */
export function BallPaths({ marks, strokeWidth }: BallPathsProps): JSX.Element {
    const { colors } = useTheme()
    const successesOnTop = marks.slice(-MAX_DRAWN_MARK_COUNT).sort((a, b) => a[4] - b[4])
    const size = 2 * strokeWidth
    return (
        <G strokeWidth={strokeWidth} strokeLinecap="round">
            {successesOnTop.map(([fromX, fromY, toX, toY, isSuccess], index) => {
                const from = toDrawingPoint({ x: fromX / 100, y: fromY / 100 })
                const { x, y } = toDrawingPoint({ x: toX / 100, y: toY / 100 })
                const line = { x1: from.x, y1: from.y, x2: x, y2: y }
                return isSuccess ? (
                    <G key={index}>
                        <Line {...line} stroke={colors.success} opacity={0.8} />
                        <Circle cx={x} cy={y} r={size * 1.1} fill={colors.success} />
                    </G>
                ) : (
                    <G key={index} stroke={colors.text}>
                        <Line
                            {...line}
                            strokeWidth={strokeWidth * 0.7}
                            strokeDasharray={[size * 0.7, size]}
                            opacity={0.45}
                        />
                        <Path
                            d={`M${x - size} ${y - size}L${x + size} ${y + size}M${x - size} ${y + size}L${x + size} ${y - size}`}
                        />
                    </G>
                )
            })}
        </G>
    )
}
