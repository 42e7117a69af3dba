import { AppError } from '@/services/appError'
import type { AppContext } from '@/services/data/appContext'
import { attemptOptionalStep } from '@/services/data/attemptOptionalStep'
import { assertBackupSize, type Backup, parseBackup } from './backupFile'
import { countLibrary, type LibraryCounts } from './library'
import { selectAdditions } from './selectAdditions'

export interface BackupPreview {
    backup: Backup
    /** What a restore would add. */
    additions: LibraryCounts
}

/** Lets the user pick a backup and validates it, without storing it. Null if the user cancels. */
export function pickBackup(context: AppContext): Promise<BackupPreview | null> {
    const { picker, files } = context.services
    return context.runOnce('pickBackup', async () => {
        try {
            const result = await picker.pickDocument()
            if (result.status === 'cancelled') return null
            assertBackupSize(result.sizeBytes)
            const backup = await parseBackup(await files.readText(result.path))
            return { backup, additions: countLibrary(await selectAdditions(context, backup)) }
        } catch (error) {
            throw error instanceof AppError ? error : new AppError('backupUnreadable', `${error}`)
        } finally {
            await attemptOptionalStep(() => picker.deleteCopies())
        }
    })
}
