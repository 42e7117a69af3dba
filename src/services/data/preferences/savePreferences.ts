import type { AppContext } from '@/services/data/appContext'
import type { Preferences } from '@/services/local/preferences'

export function savePreferences(context: AppContext, changes: Partial<Preferences>): Promise<void> {
    return context.runExclusive(() => context.repositories.preferences.save(changes))
}
