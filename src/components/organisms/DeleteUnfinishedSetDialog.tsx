import { useNavigation } from '@react-navigation/native'
import type { JSX } from 'react'
import { ConfirmDialog } from '@/components/molecules/ConfirmDialog'
import { useAction } from '@/hooks/useAction'
import { removeCurrentScreen } from '@/navigation/setupActions'
import type { SetDetail } from '@/services/data/sets/loadSetDetail'
import { useDeleteSetMutation } from '@/store'

function describeDeletion({ video }: SetDetail): string {
    if (video === null || video.isMissing) return 'The set and its goals are deleted for good.'
    return video.setCount > 1
        ? 'The set and its goals are deleted for good. The video stays for its other sets.'
        : 'The set and its video are deleted for good. An original in your photo library stays.'
}

export interface DeleteUnfinishedSetDialogProps {
    detail: SetDetail
    onCancel: () => void
}

export function DeleteUnfinishedSetDialog({
    detail,
    onCancel,
}: DeleteUnfinishedSetDialogProps): JSX.Element {
    const navigation = useNavigation()
    const [deleteSet] = useDeleteSetMutation()
    const deletion = useAction(async () => {
        await deleteSet(detail.set.id).unwrap()
        navigation.dispatch(removeCurrentScreen)
    })
    return (
        <ConfirmDialog
            title="Delete this set?"
            message={describeDeletion(detail)}
            confirmLabel="Delete set"
            isDestructive
            onConfirm={deletion.run}
            onCancel={onCancel}
        />
    )
}
