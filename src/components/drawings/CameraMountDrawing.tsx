import type { JSX } from 'react'
import Svg, { Path, Rect } from 'react-native-svg'
import { useTheme } from '@/theme'
import type { CameraPosition } from '@/types'

const MOUNTS: Record<CameraPosition, { viewPath: string; phonePath: string }> = {
    overhead: { viewPath: 'M80 10L36 48H124Z', phonePath: 'M69 6H91' },
    behindGoal: { viewPath: 'M20 15L36 48H124Z', phonePath: 'M22 7L15 22' },
}

export interface CameraMountDrawingProps {
    cameraPosition: CameraPosition
    isHighlighted?: boolean
    height?: number
}

/** The table from the side, with the phone and its field of view. */
export function CameraMountDrawing({
    cameraPosition,
    isHighlighted = true,
    height = 72,
}: CameraMountDrawingProps): JSX.Element {
    const { colors } = useTheme()
    const phoneColor = isHighlighted ? colors.accent : colors.muted
    const { viewPath, phonePath } = MOUNTS[cameraPosition]
    return (
        <Svg width="100%" height={height} viewBox="0 0 160 74">
            <Path d={viewPath} fill={phoneColor} opacity={0.2} />
            <Path d={phonePath} stroke={phoneColor} strokeWidth={7} strokeLinecap="round" />
            <Rect x={28} y={48} width={104} height={10} rx={2} fill={colors.muted} />
            <Path d="M38 57V72M122 57V72" stroke={colors.muted} strokeWidth={4} />
        </Svg>
    )
}
