import clamp from 'lodash/clamp'
import type { JSX } from 'react'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Row } from '@/components/atoms/Row'
import { TeamSwatch } from '@/components/atoms/TeamSwatch'
import { useMeasuredSize, type Size } from '@/hooks/useMeasuredSize'
import { SPACING } from '@/theme'
import type { Point, TeamColor } from '@/types'
import { COLOR_LABELS } from '@/utils/labels'
import { videoStyles } from '../video/videoStyles'

const GAP = SPACING.lg
const EDGE_MARGIN = SPACING.xs

export interface GoalLabelProps {
    color: TeamColor
    /** The middle of the goal line and of the table, in dp. */
    goal: Point
    tableCenter: Point
    viewport: Size
}

/** Names a goal's team. It sits behind the goal line as far as the viewport allows. */
export function GoalLabel({ color, goal, tableCenter, viewport }: GoalLabelProps): JSX.Element {
    const [{ width, height }, handleLayout] = useMeasuredSize()
    const angle = Math.atan2(goal.y - tableCenter.y, goal.x - tableCenter.x)
    const left = goal.x + Math.cos(angle) * (width / 2 + GAP) - width / 2
    const top = goal.y + Math.sin(angle) * (height / 2 + GAP) - height / 2
    const position = {
        left: clamp(left, EDGE_MARGIN, viewport.width - width - EDGE_MARGIN),
        top: clamp(top, EDGE_MARGIN, viewport.height - height - EDGE_MARGIN),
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
