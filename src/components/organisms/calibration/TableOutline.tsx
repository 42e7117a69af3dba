import { type JSX, useState } from 'react'
import { View } from 'react-native'
import { type SharedValue, useAnimatedReaction } from 'react-native-reanimated'
import Svg, { G, Polygon, Polyline } from 'react-native-svg'
import { scheduleOnRN } from 'react-native-worklets'
import { computeTableToImage, getRodX, projectPoint, validateCorners } from '@/analysis'
import {
    formatSvgPoints,
    type FrameRect,
    toViewportPoint,
} from '@/components/organisms/video/frameLayout'
import { VIDEO_SCRIM, videoStyles } from '@/components/organisms/video/videoStyles'
import type { Size } from '@/hooks/useMeasuredSize'
import { useTheme } from '@/theme'
import { type BySide, type Corners, type Point, SIDES, TABLE_RODS, type TeamSlot } from '@/types'
import { GoalLabel } from './GoalLabel'

const GOAL_LINE_X: BySide<number> = { A: 0, B: 1 }

export interface TableOutlineProps {
    corners: Corners
    livePoints: SharedValue<readonly Point[]>
    teams: BySide<TeamSlot>
    viewport: Size
    frame: FrameRect
    topMargin: number
}

/** The outline, the rods that follow from it, and whose goal is where. It follows a drag. */
export function TableOutline(props: TableOutlineProps): JSX.Element {
    const { livePoints, teams, viewport, frame } = props
    const { colors, teamColors } = useTheme()
    const [points, setPoints] = useState<readonly Point[]>(props.corners)
    useAnimatedReaction(
        () => livePoints.get(),
        movedPoints => scheduleOnRN(setPoints, movedPoints),
    )

    const corners: Corners = [points[0], points[1], points[2], points[3]]
    const isValid = validateCorners(corners, frame.width / frame.height) === 'ok'
    const tableToImage = computeTableToImage(corners)
    const project = (x: number, y: number): Point =>
        toViewportPoint(frame, projectPoint(tableToImage, { x, y }))

    return (
        <View style={videoStyles.drawing}>
            <Svg width={viewport.width} height={viewport.height}>
                {isValid &&
                    TABLE_RODS.map(({ side }, index) => {
                        const ends = formatSvgPoints([0, 1].map(y => project(getRodX(index), y)))
                        const color = teamColors[teams[side].color]
                        return (
                            <G key={index} strokeDasharray="6 7" strokeLinecap="round">
                                <Polyline points={ends} stroke={VIDEO_SCRIM} strokeWidth={4} />
                                <Polyline points={ends} stroke={color} strokeWidth={2} />
                            </G>
                        )
                    })}
                <Polygon
                    points={formatSvgPoints(corners.map(corner => toViewportPoint(frame, corner)))}
                    fill="none"
                    stroke={isValid ? colors.accent : colors.error}
                    strokeWidth={2}
                    strokeLinejoin="round"
                />
            </Svg>
            {isValid &&
                SIDES.map(side => (
                    <GoalLabel
                        key={side}
                        color={teams[side].color}
                        goal={project(GOAL_LINE_X[side], 0.5)}
                        tableCenter={project(0.5, 0.5)}
                        viewport={viewport}
                        topMargin={props.topMargin}
                    />
                ))}
        </View>
    )
}
