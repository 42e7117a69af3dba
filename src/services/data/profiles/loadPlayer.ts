import type { AppContext } from '../appContext'
import { requireRecord } from '../requireRecord'
import type { Player } from '@/types'

export function loadPlayer({ repositories }: AppContext, playerId: string): Promise<Player> {
    return requireRecord(repositories.players, playerId)
}
