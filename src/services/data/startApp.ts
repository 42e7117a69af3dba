import { migrateDatabase } from '@/services/local/migrateDatabase'
import type { AppContext } from './appContext'
import { attemptOptionalStep } from './attemptOptionalStep'
import { cleanUpFiles } from './recordings/cleanUpFiles'
import { deleteCachedFiles } from './storage/deleteCachedFiles'

/**
 * Prepares storage and completes the previous run's deletions. Run it before any query. A set whose
 * analysis was interrupted stays `analyzing`, and `analyzeSet` starts it again.
 */
export function startApp(context: AppContext): Promise<void> {
    const { services, repositories } = context
    return context.runExclusive(async () => {
        await migrateDatabase(services.database)
        await repositories.enableSecureDelete()
        await services.files.createDirectories()
        await cleanUpFiles(context)
        // A shared file outlives its share sheet, because the receiving app may read it later.
        await attemptOptionalStep(() => deleteCachedFiles(context))
        await attemptOptionalStep(() => services.picker.deleteCopies())
    })
}
