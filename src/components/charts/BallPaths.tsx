import type { JSX } from 'react'
import { G, Line } from 'react-native-svg'
import { toDrawingPoint } from '@/components/drawings/drawingGeometry'
import type { MapMark } from '@/statistics'
import { useTheme } from '@/theme'
import { OutcomeMark } from './OutcomeMark'

export interface BallPathsProps {
    marks: readonly MapMark[]
    /** Only this many of the latest marks are drawn. */
    maxCount: number
    /** The line width in millimeters of the table. */
    strokeWidth: number
}

/** Shots or passes: a line and a dot for a success, dashes and a cross otherwise. */
export function BallPaths({ marks, maxCount, strokeWidth }: BallPathsProps): JSX.Element {
    const { colors } = useTheme()
    const successesOnTop = marks.slice(-maxCount).sort((a, b) => a[4] - b[4])
    const successStyle = { stroke: colors.success, strokeWidth, opacity: 0.7 }
    const failureStyle = {
        stroke: colors.text,
        strokeWidth: 0.7 * strokeWidth,
        strokeDasharray: [1.4 * strokeWidth, 2 * strokeWidth],
        opacity: 0.4,
    }
    return (
        <G strokeLinecap="round">
            {successesOnTop.map(([fromX, fromY, toX, toY, successFlag], index) => {
                const from = toDrawingPoint({ x: fromX / 100, y: fromY / 100 })
                const to = toDrawingPoint({ x: toX / 100, y: toY / 100 })
                const isSuccess = successFlag === 1
                const lineStyle = isSuccess ? successStyle : failureStyle
                return (
                    <G key={index}>
                        <Line x1={from.x} y1={from.y} x2={to.x} y2={to.y} {...lineStyle} />
                        <OutcomeMark {...to} radius={2.4 * strokeWidth} isSuccess={isSuccess} />
                    </G>
                )
            })}
        </G>
    )
}
