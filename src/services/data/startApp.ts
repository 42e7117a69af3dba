import { migrateDatabase } from '../local/migrateDatabase'
import type { AppContext } from './appContext'
import { attemptOptionalStep } from './attemptOptionalStep'
import { cleanUpFiles } from './recordings/cleanUpFiles'

/**
 * Prepares storage and completes the previous run's deletions. Run it before any query. A set whose
 * analysis was interrupted stays `analyzing`, and `analyzeSet` starts it again.
 */
export function startApp(context: AppContext): Promise<void> {
    const { services } = context
    return context.runExclusive(async () => {
        await migrateDatabase(services.database)
        await services.files.createDirectories()
        await cleanUpFiles(context)
        await attemptOptionalStep(() => services.picker.deleteCopies())
    })
}
