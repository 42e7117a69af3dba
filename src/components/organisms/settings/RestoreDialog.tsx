import type { JSX } from 'react'
import { Button } from '@/components/atoms/Button'
import { ConfirmDialog } from '@/components/molecules/ConfirmDialog'
import { Dialog } from '@/components/molecules/Dialog'
import { useAction } from '@/hooks/useAction'
import { useMessage } from '@/hooks/useMessage'
import type { BackupPreview } from '@/services/data/backup/pickBackup'
import { useRestoreBackupMutation } from '@/store'
import { formatDate } from '@/utils/formatTime'
import { CountList } from './CountList'

export interface RestoreDialogProps {
    preview: BackupPreview
    onClose: () => void
}

export function RestoreDialog({ preview, onClose }: RestoreDialogProps): JSX.Element {
    const { backup, additions } = preview
    const showMessage = useMessage()
    const [restoreBackup] = useRestoreBackupMutation()
    const restore = useAction(async () => {
        await restoreBackup(backup).unwrap()
        showMessage('Backup restored')
        onClose()
    })
    const date = formatDate(backup.createdAt)

    if (Object.values(additions).every(count => count === 0)) {
        return (
            <Dialog
                title="Nothing to add"
                message={`Everything in this backup from ${date} is already on this phone.`}
                onDismiss={onClose}
                actions={<Button label="OK" onPress={onClose} />}
            />
        )
    }
    return (
        <ConfirmDialog
            title="Restore this backup?"
            message={`Nothing on this phone is changed or removed. The backup from ${date} adds:`}
            confirmLabel="Restore"
            isBusy={restore.isRunning}
            onConfirm={restore.run}
            onCancel={onClose}
        >
            <CountList
                items={[
                    { count: additions.setCount, singular: 'set' },
                    { count: additions.playerCount, singular: 'player' },
                    { count: additions.matchCount, singular: 'match', plural: 'matches' },
                    { count: additions.tournamentCount, singular: 'tournament' },
                ]}
            />
        </ConfirmDialog>
    )
}
