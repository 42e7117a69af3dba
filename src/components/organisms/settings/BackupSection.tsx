import type { JSX } from 'react'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Button } from '@/components/atoms/Button'
import { Icon } from '@/components/atoms/Icon'
import { Row } from '@/components/atoms/Row'
import { ConfirmDialog } from '@/components/molecules/ConfirmDialog'
import { useAction } from '@/hooks/useAction'
import { useToggle } from '@/hooks/useToggle'
import type { StorageSummary } from '@/services/data/storage/loadStorageSummary'
import { useGetPreferencesQuery, useSavePreferencesMutation, useShareBackupMutation } from '@/store'
import { formatCount } from '@/utils/formatNumber'
import { formatDate } from '@/utils/formatTime'
import { RestoreButton } from './RestoreButton'
import { SettingsSection } from './SettingsSection'

export interface BackupSectionProps {
    summary: StorageSummary
}

function describeBackup({ doneSetCount }: StorageSummary, isEmpty: boolean): string {
    if (isEmpty) {
        return 'There is nothing to back up yet. Coming from another phone? Restore its backup file.'
    }
    const sets = doneSetCount > 0 ? `${formatCount(doneSetCount, 'finished set')}, ` : ''
    return `Save your ${sets}players and matches as one file, somewhere other than this phone. Videos and unreviewed sets are not included.`
}

export function BackupSection({ summary }: BackupSectionProps): JSX.Element {
    const lastBackupAt = useGetPreferencesQuery().data?.lastBackupAt ?? null
    const [shareBackup] = useShareBackupMutation()
    const [savePreferences] = useSavePreferencesMutation()
    const confirmation = useToggle()
    const backUp = useAction(async () => {
        if ((await shareBackup().unwrap()) === 'unknown') confirmation.open()
    })
    const confirmBackup = useAction(async () => {
        await savePreferences({ lastBackupAt: Date.now() }).unwrap()
        confirmation.close()
    })
    const isEmpty = summary.doneSetCount + summary.playerCount + summary.competitionCount === 0

    return (
        <SettingsSection title="Backup">
            <Row>
                {lastBackupAt === null ? (
                    <Icon name="shield-alert-outline" tone={isEmpty ? 'muted' : 'warning'} />
                ) : (
                    <Icon name="shield-check-outline" tone="success" />
                )}
                <AppText variant="title" style={styles.status}>
                    {lastBackupAt === null
                        ? 'No backup yet'
                        : `Last backup ${formatDate(lastBackupAt)}`}
                </AppText>
            </Row>
            <AppText tone="muted">{describeBackup(summary, isEmpty)}</AppText>
            <Button
                label={backUp.isRunning ? 'Backing up…' : 'Back up now'}
                icon="tray-arrow-up"
                isDisabled={isEmpty}
                isBusy={backUp.isRunning}
                onPress={() => backUp.run()}
            />
            <RestoreButton />
            {confirmation.isOpen && (
                <ConfirmDialog
                    title="Did you save the backup?"
                    message="This phone does not tell Fivebar whether the file was saved or sent."
                    confirmLabel="Yes, saved"
                    cancelLabel="No"
                    onConfirm={() => confirmBackup.run()}
                    onCancel={confirmation.close}
                />
            )}
        </SettingsSection>
    )
}

const styles = StyleSheet.create({
    status: { flex: 1 },
})
