import type { JSX } from 'react'
import { View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { ConfirmDialog } from '@/components/molecules/ConfirmDialog'
import { ListRow } from '@/components/molecules/ListRow'
import { useAction } from '@/hooks/useAction'
import { usePlayerNames } from '@/hooks/usePlayerNames'
import { useDeletePlayerMutation, useListLineupSetsQuery } from '@/store'
import { type Player, SIDES } from '@/types'
import { formatCount, formatScore } from '@/utils/formatNumber'
import { formatDate, formatTimeOfDay } from '@/utils/formatTime'
import { UNKNOWN_PLAYER_NAME } from '@/utils/labels'

const MAX_NAMED_SET_COUNT = 3

export interface DeletePlayerDialogProps {
    player: Player
    onDeleted: () => void
    onCancel: () => void
}

/** `setCount` is undefined if the sets could not be read. */
function describeConsequence(setCount: number | undefined): string {
    if (setCount === 0) return 'This player is in no set. This cannot be undone.'
    const sets = setCount === undefined ? 'Their sets' : formatCount(setCount, 'set')
    return `The profile goes for good. ${sets} will stay and show “${UNKNOWN_PLAYER_NAME}” instead.`
}

export function DeletePlayerDialog(props: DeletePlayerDialogProps): JSX.Element | null {
    const { player, onDeleted, onCancel } = props
    const { data: sets, isLoading } = useListLineupSetsQuery(player.id)
    const { getTeamName } = usePlayerNames()
    const [deletePlayer] = useDeletePlayerMutation()
    const deletion = useAction(async () => {
        await deletePlayer(player.id).unwrap()
        onDeleted()
    })
    if (isLoading) return null

    const remainingCount = (sets?.length ?? 0) - MAX_NAMED_SET_COUNT
    return (
        <ConfirmDialog
            title={`Delete ${player.name}?`}
            message={describeConsequence(sets?.length)}
            confirmLabel="Delete player"
            isDestructive
            onConfirm={deletion.run}
            onCancel={onCancel}
        >
            <View>
                {sets?.slice(0, MAX_NAMED_SET_COUNT).map(({ id, teams, recordedAt, ...set }) => (
                    <ListRow
                        key={id}
                        subtitle={SIDES.map(side => getTeamName(teams[side])).join(' vs ')}
                        title={`${formatDate(recordedAt)}, ${formatTimeOfDay(recordedAt)} · ${
                            set.status === 'done'
                                ? formatScore(set.score.A, set.score.B)
                                : 'Not finished'
                        }`}
                    />
                ))}
                {remainingCount > 0 && (
                    <AppText tone="muted">and {formatCount(remainingCount, 'earlier set')}</AppText>
                )}
            </View>
        </ConfirmDialog>
    )
}
