import type { JSX } from 'react'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Icon } from '@/components/atoms/Icon'
import { LinkButton } from '@/components/atoms/LinkButton'
import { Row } from '@/components/atoms/Row'
import type { GoalItem } from '@/hooks/review/reviewItems'
import type { Review } from '@/hooks/review/useReview'
import { SPACING } from '@/theme'
import { formatVideoTime } from '@/utils/formatTime'
import { GOAL_TYPE_LABELS, ROD_LABELS } from '@/utils/labels'
import { DecisionButtons } from './DecisionButtons'
import { MomentCard } from './MomentCard'

/** Below this a candidate is more often false than true. */
const MIN_SURE_CONFIDENCE = 0.5

const DECISIONS = {
    confirmed: { label: 'Confirmed', icon: 'check-circle', tone: 'success' },
    rejected: { label: 'Rejected', icon: 'close-circle-outline', tone: 'muted' },
} as const

function describeGoal({ goal, rod }: GoalItem): string {
    const parts = [GOAL_TYPE_LABELS[goal.type]]
    if (goal.isOwnGoal) parts.push('Own goal')
    else if (rod) parts.push(ROD_LABELS[rod])
    if (goal.source === 'manual') parts.push('Manual')
    return parts.join(' · ')
}

export interface GoalRowProps {
    item: GoalItem
    review: Review
    isCompact: boolean
}

export function GoalRow({ item, review, isCompact }: GoalRowProps): JSX.Element {
    const { goal } = item
    const { selection, goalActions } = review
    const confirmGoal = (): void => goalActions.decideGoal(goal, 'confirmed')
    const rejectGoal = (): void => goalActions.decideGoal(goal, 'rejected')

    function renderDecision(): JSX.Element {
        if (goal.state === 'pending') {
            return (
                <DecisionButtons
                    declineLabel="Reject"
                    acceptLabel="Confirm"
                    subject={`goal at ${formatVideoTime(goal.tMs)}`}
                    isCompact={isCompact}
                    onDecline={rejectGoal}
                    onAccept={confirmGoal}
                />
            )
        }
        const { label, icon, tone } = DECISIONS[goal.state]
        return (
            <Row gap="xs" style={styles.decision}>
                <Icon name={icon} size={20} tone={tone} />
                <AppText variant="captionStrong" tone={tone} maxFontSizeMultiplier={1.3}>
                    {label}
                </AppText>
            </Row>
        )
    }

    function renderReversal(): JSX.Element | null {
        if (goal.source === 'manual') {
            const removeGoal = (): void => goalActions.removeGoal(goal)
            return <LinkButton icon="delete-outline" label="Remove" onPress={removeGoal} />
        }
        if (goal.state === 'confirmed') {
            return <LinkButton icon="close" label="Reject instead" onPress={rejectGoal} />
        }
        if (goal.state === 'rejected') {
            return <LinkButton icon="check" label="Confirm instead" onPress={confirmGoal} />
        }
        return (goal.confidence ?? 1) < MIN_SURE_CONFIDENCE ? (
            <AppText variant="caption" tone="warning">
                Unsure: watch this one closely
            </AppText>
        ) : null
    }

    return (
        <MomentCard
            testID="goal-row"
            tMs={goal.tMs}
            color={review.detail.set.teams[goal.team].color}
            details={describeGoal(item)}
            isSelected={selection.selectedKey === goal.id}
            isStruckOut={goal.state === 'rejected'}
            onPlay={() => selection.playGoal(goal)}
            trailing={renderDecision()}
            footer={
                <>
                    <LinkButton
                        icon="pencil-outline"
                        label="Edit"
                        accessibilityLabel="Edit goal"
                        onPress={() => goalActions.startEditing(goal)}
                    />
                    {renderReversal()}
                </>
            }
        />
    )
}

const styles = StyleSheet.create({
    decision: { paddingRight: SPACING.xs },
})
