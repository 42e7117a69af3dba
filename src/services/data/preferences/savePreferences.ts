import type { Preferences } from '../../local/preferences'
import type { AppContext } from '../appContext'

export function savePreferences(context: AppContext, changes: Partial<Preferences>): Promise<void> {
    return context.runExclusive(() => context.repositories.preferences.save(changes))
}
