import dayjs from 'dayjs'
import type { AppContext } from '@/services/data/appContext'
import { restoreBackup } from '@/services/data/backup/restoreBackup'
import { generateSeason, type SeasonOptions } from './generateSeason'

/** Adds a season that ended yesterday to a started app. Loading it again adds nothing. */
export async function loadSampleSeason(
    context: AppContext,
    options: Partial<SeasonOptions> = {},
): Promise<void> {
    const endAt = dayjs().subtract(1, 'day').valueOf()
    const library = generateSeason({ seed: 7, playerCount: 8, setCount: 72, endAt, ...options })
    await restoreBackup(context, library)
}
