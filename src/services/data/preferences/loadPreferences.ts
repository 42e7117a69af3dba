import type { Preferences } from '../../local/preferences'
import type { AppContext } from '../appContext'

export type { Preferences, ThemePreference } from '@/services/local/preferences'

/** `lastSetup` may name a player or a match that has been deleted since. */
export function loadPreferences({ repositories }: AppContext): Promise<Preferences> {
    return repositories.preferences.load()
}
