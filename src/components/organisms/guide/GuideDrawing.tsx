import { type JSX, useId } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { ClipPath, Defs, G, Path, Rect } from 'react-native-svg'
import { TableShapes } from '@/components/drawings/TableShapes'
import { useTheme } from '@/theme'
import type { GuideScene } from './filmingRules'
import { GuideSceneShapes } from './GuideSceneShapes'

// The drawing's units are those of the table, whose playfield spans 0–1200 and 0–680.
const VIEW_BOX = '-200 -200 1600 1080'
const SIDEWAYS_PHONE = { x: -140, y: -70, width: 1480, height: 820, rx: 100 }
const UPRIGHT_PHONE = { x: 315, y: -175, width: 570, height: 1030, rx: 80 }

const TABLE_TRANSFORMS: Partial<Record<GuideScene, string>> = {
    cropped: 'translate(150 40) scale(1.35)',
    shaken: 'rotate(-4 600 340)',
}
/** Lines outside the phone: the jaws of a mount, and motion marks. */
const OUTSIDE_MARKS: Partial<Record<GuideScene, string>> = {
    clamped: 'M470 -80H730M600 -80V-170M470 760H730M600 760V850',
    shaken: 'M-120 -160H200M1000 -160H1320M-120 840H200M1000 840H1320',
}

export interface GuideDrawingProps {
    scene: GuideScene
}

/** A phone that shows the table. Decorative: its caption says the same. */
export function GuideDrawing({ scene }: GuideDrawingProps): JSX.Element {
    const { colors } = useTheme()
    const clipId = useId()
    const phone = scene === 'upright' ? UPRIGHT_PHONE : SIDEWAYS_PHONE
    return (
        <View aria-hidden style={styles.drawing}>
            <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
                <Defs>
                    <ClipPath id={clipId}>
                        <Rect {...phone} />
                    </ClipPath>
                </Defs>
                <Rect {...phone} fill={colors.background} />
                <G clipPath={`url(#${clipId})`}>
                    <G transform={TABLE_TRANSFORMS[scene]}>
                        <TableShapes hasFigures />
                        <GuideSceneShapes scene={scene} />
                    </G>
                </G>
                <Rect {...phone} fill="none" stroke={colors.muted} strokeWidth={26} />
                {OUTSIDE_MARKS[scene] && (
                    <Path
                        d={OUTSIDE_MARKS[scene]}
                        stroke={scene === 'clamped' ? colors.accent : colors.neutral}
                        strokeWidth={scene === 'clamped' ? 60 : 20}
                        strokeLinecap="round"
                    />
                )}
            </Svg>
        </View>
    )
}

const styles = StyleSheet.create({
    drawing: { width: '100%', aspectRatio: 1600 / 1080 },
})
