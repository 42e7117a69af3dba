import type { AppContext } from '@/services/data/appContext'
import { attemptOptionalStep } from '@/services/data/attemptOptionalStep'
import { shareTextFiles } from '@/services/data/export/shareTextFiles'
import { savePreferences } from '@/services/data/preferences/savePreferences'
import type { ShareResult } from '@/services/device/sharing'
import { assertBackupSize, serializeBackup } from './backupFile'
import { loadLibrary } from './library'

/** Remembers the time if the share sheet reports that the file was shared. */
export function shareBackup(context: AppContext): Promise<ShareResult> {
    return context.runOnce('shareBackup', async () => {
        const createdAt = Date.now()
        const text = serializeBackup({ ...(await loadLibrary(context)), createdAt })
        // A file that could not be restored must not pass for a backup.
        assertBackupSize(text.length)
        const result = await shareTextFiles(context, {
            title: 'Fivebar backup',
            mimeType: 'application/json',
            extension: 'json',
            texts: { backup: text },
        })
        if (result === 'shared') {
            await attemptOptionalStep(() => savePreferences(context, { lastBackupAt: createdAt }))
        }
        return result
    })
}
