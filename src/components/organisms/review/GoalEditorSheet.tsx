import { useState, type JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/atoms/Button'
import { Icon } from '@/components/atoms/Icon'
import { SectionLabel } from '@/components/atoms/SectionLabel'
import { Touchable } from '@/components/atoms/Touchable'
import { ChipGroup } from '@/components/molecules/ChipGroup'
import { ListRow } from '@/components/molecules/ListRow'
import { Notice } from '@/components/molecules/Notice'
import { Sheet } from '@/components/molecules/Sheet'
import type { GoalDraft } from '@/hooks/review/useGoalActions'
import type { Review } from '@/hooks/review/useReview'
import { findNearbyGoal } from '@/statistics/review'
import { SPACING } from '@/theme'
import { GOAL_TYPES } from '@/types'
import { formatVideoTime } from '@/utils/formatTime'
import { GOAL_TYPE_LABELS } from '@/utils/labels'
import { TeamChoice } from './TeamChoice'
import { TimeStepper } from './TimeStepper'

const TYPE_OPTIONS = GOAL_TYPES.map(value => ({ value, label: GOAL_TYPE_LABELS[value] }))

export interface GoalEditorSheetProps {
    initialDraft: GoalDraft
    review: Review
}

/** Adds or edits a goal. The video follows the time that is being set. */
export function GoalEditorSheet({ initialDraft, review }: GoalEditorSheetProps): JSX.Element {
    const { detail, selection, goalActions } = review
    const [draft, setDraft] = useState(initialDraft)
    const { team } = draft
    const isNew = initialDraft.team === null
    const nearbyGoal = findNearbyGoal(detail.goals, draft)

    function changeTime(tMs: number): void {
        setDraft({ ...draft, tMs })
        selection.playback.seekTo(tMs)
    }

    return (
        <Sheet
            title={isNew ? 'Add goal' : 'Edit goal'}
            onDismiss={goalActions.closeEditor}
            footer={
                <Button
                    label="Save goal"
                    isDisabled={team === null}
                    onPress={() => team && goalActions.saveGoal({ ...draft, team })}
                />
            }
        >
            <View style={styles.form}>
                <TimeStepper tMs={draft.tMs} bounds={detail.set} onChange={changeTime} />
                {nearbyGoal && (
                    <Notice
                        icon="alert-outline"
                        message={`There is already a goal at ${formatVideoTime(nearbyGoal.tMs)}. Make sure that this is another one.`}
                    />
                )}
                <SectionLabel>Goal for</SectionLabel>
                <TeamChoice
                    label="Goal for"
                    teams={detail.set.teams}
                    value={team}
                    onChange={side => setDraft({ ...draft, team: side })}
                />
                <View>
                    <ChipGroup
                        label="Type"
                        isSegmented
                        options={TYPE_OPTIONS}
                        value={draft.type}
                        onChange={type => setDraft({ ...draft, type })}
                    />
                    <Touchable
                        role="checkbox"
                        aria-checked={draft.isOwnGoal}
                        onPress={() => setDraft({ ...draft, isOwnGoal: !draft.isOwnGoal })}
                    >
                        <ListRow
                            title="Own goal"
                            subtitle="The other team put the ball in themselves"
                            trailing={
                                <Icon
                                    name={
                                        draft.isOwnGoal
                                            ? 'checkbox-marked'
                                            : 'checkbox-blank-outline'
                                    }
                                    tone={draft.isOwnGoal ? 'accent' : 'muted'}
                                />
                            }
                        />
                    </Touchable>
                </View>
            </View>
        </Sheet>
    )
}

const styles = StyleSheet.create({
    form: { gap: SPACING.sm },
})
