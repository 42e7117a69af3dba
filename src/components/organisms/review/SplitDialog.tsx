import partition from 'lodash/partition'
import { type JSX, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Button } from '@/components/atoms/Button'
import { Row } from '@/components/atoms/Row'
import { ChipGroup } from '@/components/molecules/ChipGroup'
import { Dialog } from '@/components/molecules/Dialog'
import type { Split } from '@/hooks/review/useSplit'
import { countScore } from '@/statistics'
import { createStyleHook, RADIUS, SPACING } from '@/theme'
import type { SetRecord } from '@/types'
import { formatVideoTime } from '@/utils/formatTime'
import { TeamScore } from './TeamScore'

const SIDE_QUESTION = 'Did the teams change sides?'
const SIDE_OPTIONS = [
    { value: false, label: 'No' },
    { value: true, label: 'Yes' },
]

export interface SplitDialogProps {
    record: SetRecord
    atMs: number
    split: Split
}

export function SplitDialog({
    record: { set, goals },
    atMs,
    split,
}: SplitDialogProps): JSX.Element {
    const styles = useStyles()
    // No default: a wrong answer would credit the second set to the wrong players.
    const [hasChangedSides, setHasChangedSides] = useState<boolean | null>(null)
    const [goalsBefore, goalsAfter] = partition(goals, goal => goal.tMs < atMs)
    const parts = [
        { startMs: set.startMs, endMs: atMs, goals: goalsBefore },
        { startMs: atMs, endMs: set.endMs, goals: goalsAfter },
    ]
    return (
        <Dialog
            title={`Split at ${formatVideoTime(atMs)}?`}
            message="You get two sets of one match. This cannot be undone."
            onDismiss={split.cancel}
            actions={
                <>
                    <Button variant="text" label="Cancel" onPress={split.cancel} />
                    <Button
                        label="Split"
                        isDisabled={hasChangedSides === null}
                        onPress={() => split.confirm(atMs, hasChangedSides === true)}
                    />
                </>
            }
        >
            <Row>
                {parts.map(part => (
                    <View key={part.startMs} accessible style={styles.part}>
                        <TeamScore
                            teams={set.teams}
                            score={countScore(part.goals, { includePending: true })}
                        />
                        <AppText variant="caption" tone="muted">
                            {`${formatVideoTime(part.startMs)}–${formatVideoTime(part.endMs)}`}
                        </AppText>
                    </View>
                ))}
            </Row>
            <View>
                <AppText variant="bodyStrong">{SIDE_QUESTION}</AppText>
                <ChipGroup
                    label={SIDE_QUESTION}
                    isSegmented
                    options={SIDE_OPTIONS}
                    value={hasChangedSides}
                    onChange={setHasChangedSides}
                />
            </View>
        </Dialog>
    )
}

const useStyles = createStyleHook(({ colors }) =>
    StyleSheet.create({
        part: {
            flex: 1,
            alignItems: 'center',
            paddingVertical: SPACING.xs,
            borderRadius: RADIUS.control,
            backgroundColor: colors.background,
        },
    }),
)
