import type { JSX } from 'react'
import { Path } from 'react-native-svg'
import { useTheme } from '@/theme'
import { BallMark } from './BallMark'
import { TableDrawing } from './TableDrawing'

/** A wall pass, a move along the attack rod and a shot. */
const BALL_PATH = 'M540 612L806 586L846 410L856 268L1150 262'

export function GoalIllustration(): JSX.Element {
    const { colors } = useTheme()
    return (
        <TableDrawing hasFigures>
            <Path
                d={BALL_PATH}
                fill="none"
                stroke={colors.accent}
                strokeWidth={9}
                strokeLinecap="round"
                strokeLinejoin="round"
            />
            <BallMark position={{ x: 0.96, y: 0.385 }} />
        </TableDrawing>
    )
}
