import range from 'lodash/range'
import type { JSX } from 'react'
import { Circle, Ellipse, G, Path } from 'react-native-svg'
import { BallMark } from '@/components/drawings/BallMark'
import { TableShapes } from '@/components/drawings/TableShapes'
import { useTheme } from '@/theme'
import type { GuideScene } from './filmingRules'

const CORNER_MARKS = 'M0 130V0H130M1070 0H1200V130M1200 550V680H1070M130 680H0V550'
const LIGHT_RAYS = range(8)
    .map(index => {
        const [x, y] = [Math.cos((index * Math.PI) / 4), Math.sin((index * Math.PI) / 4)]
        return `M${600 + 125 * x} ${340 + 125 * y}l${55 * x} ${55 * y}`
    })
    .join('')
const FINGERS = 'M760 520L470 330M800 450L530 200M870 420L660 140M950 440L820 190M800 620L590 590'

export interface GuideSceneShapesProps {
    scene: GuideScene
}

/** What a scene adds on top of the table, in the table drawing's units. */
export function GuideSceneShapes({ scene }: GuideSceneShapesProps): JSX.Element | null {
    const { colors } = useTheme()
    const accentLine = { stroke: colors.accent, strokeWidth: 26, strokeLinecap: 'round' } as const

    switch (scene) {
        case 'framed':
            return <Path d={CORNER_MARKS} fill="none" strokeLinejoin="round" {...accentLine} />
        case 'shaken':
            return (
                <G opacity={0.5} transform="rotate(9 600 340) translate(30 10)">
                    <TableShapes hasFigures />
                </G>
            )
        case 'evenLight':
            return (
                <G>
                    <Circle cx={600} cy={340} r={80} fill={colors.accent} />
                    <Path d={LIGHT_RAYS} {...accentLine} />
                </G>
            )
        case 'glare':
            return (
                <G>
                    <Path d="M820 0H1200V680H560Z" fill="black" opacity={0.75} />
                    {[1, 0.75, 0.5].map(scale => (
                        <Ellipse
                            key={scale}
                            cx={310}
                            cy={290}
                            rx={280 * scale}
                            ry={220 * scale}
                            fill="white"
                            opacity={0.55}
                        />
                    ))}
                </G>
            )
        case 'denseTrail':
        case 'sparseTrail':
            return (
                <G fill={colors.ball}>
                    {range(0, 1.01, scene === 'denseTrail' ? 0.125 : 1).map(fraction => (
                        <Circle
                            key={fraction}
                            cx={260 + 860 * fraction}
                            cy={540 - 250 * fraction}
                            r={36}
                            opacity={0.5 + 0.5 * fraction}
                        />
                    ))}
                </G>
            )
        case 'clearView':
            return (
                <G transform="translate(600 340) scale(2)">
                    <BallMark position={{ x: 0, y: 0 }} />
                </G>
            )
        case 'hand':
            return (
                <G fill={colors.muted} stroke={colors.muted} strokeLinecap="round">
                    <Path d={FINGERS} strokeWidth={92} />
                    <Path d="M860 520L1100 860" strokeWidth={270} />
                </G>
            )
        default:
            return null
    }
}
