import type { JSX } from 'react'
import { Button } from '@/components/atoms/Button'
import { Dialog } from '@/components/molecules/Dialog'
import { getErrorMessage, usePickBackupMutation } from '@/store'
import { RestoreDialog } from './RestoreDialog'

/** Picks a backup file, then shows what it would add or why it was refused. */
export function RestoreButton(): JSX.Element {
    const [pickBackup, { data: preview, error, isLoading, reset }] = usePickBackupMutation()
    return (
        <>
            <Button
                label={isLoading ? 'Opening…' : 'Restore a backup'}
                icon="tray-arrow-down"
                variant="outlined"
                isBusy={isLoading}
                onPress={() => pickBackup()}
            />
            {preview && <RestoreDialog preview={preview} onClose={reset} />}
            {error && (
                <Dialog
                    title="Cannot restore this file"
                    message={getErrorMessage(error)}
                    onDismiss={reset}
                    actions={<Button label="OK" onPress={reset} />}
                />
            )}
        </>
    )
}
