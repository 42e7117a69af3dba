import type { AppContext } from '@/services/data/appContext'
import type { Competition } from '@/types'

/** Returns matches and tournaments, newest first. */
export function listCompetitions({ repositories }: AppContext): Promise<Competition[]> {
    return repositories.competitions.list()
}
