import type { AppContext } from '@/services/data/appContext'
import type { Preferences } from '@/services/local/preferences'

export type { Preferences, ThemePreference } from '@/services/local/preferences'

/** `lastSetup` may name a player or a match that has been deleted since. */
export function loadPreferences({ repositories }: AppContext): Promise<Preferences> {
    return repositories.preferences.load()
}
