import clamp from 'lodash/clamp'
import type { JSX } from 'react'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Row } from '@/components/atoms/Row'
import { TeamSwatch } from '@/components/atoms/TeamSwatch'
import { videoStyles } from '@/components/organisms/video/videoStyles'
import { type Size, useMeasuredSize } from '@/hooks/useMeasuredSize'
import { SPACING } from '@/theme'
import type { Point, TeamColor } from '@/types'
import { COLOR_LABELS } from '@/utils/labels'

const GAP = SPACING.md

export interface GoalLabelProps {
    color: TeamColor
    /** The middle of the goal line and of the table, in dp. */
    goal: Point
    tableCenter: Point
    viewport: Size
    /** The handles' margin at the top, most of which the screen's hint may cover. */
    topMargin: number
}

/** Names a goal's team. It sits behind the goal line as far as the viewport allows. */
export function GoalLabel(props: GoalLabelProps): JSX.Element {
    const { color, goal, tableCenter, viewport, topMargin } = props
    const [{ width, height }, handleLayout] = useMeasuredSize()
    const angle = Math.atan2(goal.y - tableCenter.y, goal.x - tableCenter.x)
    const direction = { x: Math.cos(angle), y: Math.sin(angle) }
    const sideRoom = Math.min(goal.x, viewport.width - goal.x)
    // Without room beside the goal it stands upright, so that the goalie's color stays in view.
    const isRotated = Math.abs(direction.x) > Math.abs(direction.y) && sideRoom < width + GAP
    const [halfWidth, halfHeight] = isRotated ? [height / 2, width / 2] : [width / 2, height / 2]
    const centerX = goal.x + direction.x * (halfWidth + GAP)
    const centerY = goal.y + direction.y * (halfHeight + GAP)
    const position = {
        left: clamp(centerX, halfWidth, viewport.width - halfWidth) - width / 2,
        top:
            clamp(centerY, topMargin - GAP + halfHeight, viewport.height - halfHeight) - height / 2,
        transform: [{ rotate: `${isRotated ? Math.sign(direction.x) * 90 : 0}deg` }],
    }
    return (
        <Row gap="xs" onLayout={handleLayout} style={[videoStyles.pill, styles.label, position]}>
            <TeamSwatch color={color} size={10} />
            <AppText variant="captionStrong" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {`${COLOR_LABELS[color]}’s goal`}
            </AppText>
        </Row>
    )
}

const styles = StyleSheet.create({
    label: { position: 'absolute', paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
})
