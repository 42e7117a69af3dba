import type { AppContext } from '@/services/data/appContext'

/** Makes the set's pending `analyzeSet` return the status `calibrating`. */
export async function cancelAnalysis(context: AppContext, setId: string): Promise<void> {
    if (context.analyzingSetIds.delete(setId)) {
        context.services.ballTracker.cancel()
    }
}
