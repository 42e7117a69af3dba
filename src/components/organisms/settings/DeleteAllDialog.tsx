import type { JSX } from 'react'
import { ConfirmDialog } from '@/components/molecules/ConfirmDialog'
import { Notice } from '@/components/molecules/Notice'
import { useAction } from '@/hooks/useAction'
import { useMessage } from '@/hooks/useMessage'
import type { StorageSummary } from '@/services/data/storage/loadStorageSummary'
import { useDeleteAllDataMutation, useGetPreferencesQuery } from '@/store'
import { formatDate } from '@/utils/formatTime'
import { CountList } from './CountList'

export interface DeleteAllDialogProps {
    summary: StorageSummary
    onClose: () => void
}

function describeRecovery(lastBackupAt: number | null): string {
    return lastBackupAt === null
        ? 'You have not backed up this phone. This cannot be undone.'
        : `Only what is in your backup from ${formatDate(lastBackupAt)} can be brought back.`
}

export function DeleteAllDialog({ summary, onClose }: DeleteAllDialogProps): JSX.Element {
    const showMessage = useMessage()
    const lastBackupAt = useGetPreferencesQuery().data?.lastBackupAt ?? null
    const [deleteAllData] = useDeleteAllDataMutation()
    const deleteAll = useAction(async () => {
        await deleteAllData().unwrap()
        showMessage('All data deleted')
        onClose()
    })
    const items = [
        { count: summary.doneSetCount + summary.unfinishedSetCount, singular: 'set' },
        { count: summary.playerCount, singular: 'player' },
        {
            count: summary.competitionCount,
            singular: 'match or tournament',
            plural: 'matches and tournaments',
        },
        { count: summary.videoCount, singular: 'unreviewed video' },
    ]

    return (
        <ConfirmDialog
            title="Delete all data?"
            message="This removes everything that Fivebar keeps on this phone, your settings too. Your photo library is not touched."
            confirmLabel="Delete all"
            isDestructive
            isBusy={deleteAll.isRunning}
            onConfirm={deleteAll.run}
            onCancel={onClose}
        >
            {items.some(item => item.count > 0) && (
                <>
                    <CountList items={items} />
                    <Notice icon="alert-outline" message={describeRecovery(lastBackupAt)} />
                </>
            )}
        </ConfirmDialog>
    )
}
