import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Icon } from '@/components/atoms/Icon'
import { Touchable } from '@/components/atoms/Touchable'
import { ChipGroup } from '@/components/molecules/ChipGroup'
import { ListRow } from '@/components/molecules/ListRow'
import { ScrollContent } from '@/components/molecules/ScrollContent'
import type { GoalDraft } from '@/hooks/review/useGoalActions'
import type { Review } from '@/hooks/review/useReview'
import { findNearbyGoal } from '@/statistics/review'
import { SPACING } from '@/theme'
import { GOAL_TYPES } from '@/types'
import { formatVideoTime } from '@/utils/formatTime'
import { GOAL_TYPE_LABELS } from '@/utils/labels'
import { TeamChoice } from './TeamChoice'
import { TimeStepper } from './TimeStepper'
import { VideoTimeButton } from './VideoTimeButton'

const TYPE_OPTIONS = GOAL_TYPES.map(value => ({ value, label: GOAL_TYPE_LABELS[value] }))

export interface GoalEditorProps {
    draft: GoalDraft
    review: Review
}

/** The form of a new or edited goal. It replaces the list, so the video stays in view and in use. */
export function GoalEditor({ draft, review }: GoalEditorProps): JSX.Element {
    const { detail, selection, goalActions } = review
    const { changeDraft } = goalActions
    const { playback } = selection
    const isNew = !detail.goals.some(({ id }) => id === draft.id)
    const nearbyGoal = findNearbyGoal(detail.goals, draft)

    function stepTime(tMs: number): void {
        changeDraft({ tMs })
        playback.pauseAt(tMs)
    }

    return (
        <ScrollContent isFullWidth contentStyle={styles.form}>
            <AppText role="heading" variant="title">
                {isNew ? 'Add a goal for' : 'Edit the goal for'}
            </AppText>
            <TeamChoice
                label="Scoring team"
                teams={detail.set.teams}
                value={draft.team}
                onChange={team => changeDraft({ team })}
            />
            <View>
                <TimeStepper tMs={draft.tMs} bounds={detail.set} onChange={stepTime} />
                {nearbyGoal && (
                    <AppText role="alert" variant="captionStrong" tone="warning" align="center">
                        {`There is already a goal at ${formatVideoTime(nearbyGoal.tMs)}.`}
                    </AppText>
                )}
                <VideoTimeButton
                    goalMs={draft.tMs}
                    clock={playback.clock}
                    onPress={tMs => stepTime(Math.round(tMs))}
                />
            </View>
            <View>
                <ChipGroup
                    label="Type"
                    isSegmented
                    options={TYPE_OPTIONS}
                    value={draft.type}
                    onChange={type => changeDraft({ type })}
                />
                <Touchable
                    role="checkbox"
                    aria-checked={draft.isOwnGoal}
                    onPress={() => changeDraft({ isOwnGoal: !draft.isOwnGoal })}
                >
                    <ListRow
                        title="Own goal"
                        subtitle="The other team put the ball in themselves"
                        trailing={
                            <Icon
                                name={
                                    draft.isOwnGoal ? 'checkbox-marked' : 'checkbox-blank-outline'
                                }
                                tone={draft.isOwnGoal ? 'accent' : 'muted'}
                            />
                        }
                    />
                </Touchable>
            </View>
        </ScrollContent>
    )
}

const styles = StyleSheet.create({
    form: { gap: SPACING.sm, paddingTop: 0, paddingBottom: SPACING.sm },
})
