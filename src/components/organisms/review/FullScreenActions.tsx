import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Button } from '@/components/atoms/Button'
import { Row } from '@/components/atoms/Row'
import type { Review } from '@/hooks/review/useReview'
import { useLayout } from '@/hooks/useLayout'
import { formatVideoTime } from '@/utils/formatTime'
import { GOAL_TYPE_LABELS } from '@/utils/labels'
import { DecisionButtons } from './DecisionButtons'
import { TeamLabel } from './TeamLabel'
import { TeamScore } from './TeamScore'

export interface FullScreenActionsProps {
    review: Review
}

/** Decides the selected goal without leaving full screen. With none pending, it adds one. */
export function FullScreenActions({ review }: FullScreenActionsProps): JSX.Element {
    const { detail, statistics, selection, goalActions } = review
    const { isNarrow } = useLayout()
    const goal = detail.goals.find(
        ({ id, state }) => id === selection.selectedKey && state === 'pending',
    )
    return (
        <Row isSpread>
            {goal ? (
                <>
                    <View accessible style={styles.summary}>
                        <TeamLabel color={detail.set.teams[goal.team].color} />
                        <AppText variant="caption" tone="muted" numberOfLines={1}>
                            {`${formatVideoTime(goal.tMs)} · ${GOAL_TYPE_LABELS[goal.type]}`}
                        </AppText>
                    </View>
                    <DecisionButtons
                        declineLabel="Reject"
                        acceptLabel="Confirm"
                        subject={`goal at ${formatVideoTime(goal.tMs)}`}
                        isCompact={isNarrow}
                        onDecline={() => goalActions.decideGoal(goal, 'rejected')}
                        onAccept={() => goalActions.decideGoal(goal, 'confirmed')}
                    />
                </>
            ) : (
                <>
                    <TeamScore teams={detail.set.teams} score={statistics.score} />
                    <Button
                        variant="outlined"
                        icon="plus"
                        label="Add goal"
                        onPress={goalActions.startAdding}
                    />
                </>
            )}
        </Row>
    )
}

const styles = StyleSheet.create({
    summary: { flex: 1 },
})
