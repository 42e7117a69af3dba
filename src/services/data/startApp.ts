import { migrateDatabase } from '../local/migrateDatabase'
import type { AppContext } from './appContext'
import { attemptOptionalStep } from './attemptOptionalStep'
import { cleanUpFiles } from './recordings/cleanUpFiles'

/** Prepares storage and completes what the previous run left undone. Run it before any query. */
export function startApp(context: AppContext): Promise<void> {
    const { services, repositories } = context
    return context.runExclusive(async () => {
        await migrateDatabase(services.database)
        await services.files.createDirectories()
        // Files go first, because the writes below may need the space.
        await cleanUpFiles(context)
        await attemptOptionalStep(() => services.picker.deleteCopies())
        await attemptOptionalStep(async () => {
            const interruptedSets = await repositories.sets.list({ status: 'analyzing' })
            if (interruptedSets.length > 0) {
                await repositories.commit(
                    interruptedSets.map(set =>
                        repositories.sets.prepareSave({ ...set, status: 'calibrating' }),
                    ),
                )
            }
        })
    })
}
