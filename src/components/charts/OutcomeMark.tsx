import type { JSX } from 'react'
import { Circle, Path } from 'react-native-svg'
import { useTheme } from '@/theme'

export interface OutcomeMarkProps {
    x: number
    y: number
    radius: number
    isSuccess: boolean
}

/** A dot for a goal or a completed pass, otherwise a cross. */
export function OutcomeMark({ x, y, radius, isSuccess }: OutcomeMarkProps): JSX.Element {
    const { colors } = useTheme()
    if (isSuccess) return <Circle cx={x} cy={y} r={radius} fill={colors.success} />
    const arm = 0.7 * radius
    return (
        <Path
            d={`M${x - arm} ${y - arm}L${x + arm} ${y + arm}M${x - arm} ${y + arm}L${x + arm} ${y - arm}`}
            stroke={colors.text}
            strokeWidth={0.36 * radius}
            strokeLinecap="round"
        />
    )
}
