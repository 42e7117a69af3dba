import type { AppContext } from '@/services/data/appContext'
import { requireRecord } from '@/services/data/requireRecord'
import type { Player } from '@/types'

export function loadPlayer({ repositories }: AppContext, playerId: string): Promise<Player> {
    return requireRecord(repositories.players, playerId)
}
