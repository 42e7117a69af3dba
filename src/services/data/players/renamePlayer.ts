import { playerNameSchema } from '../../validation'
import type { AppContext } from '../appContext'
import { requireRecord } from '../requireRecord'
import type { Player } from '@/types'

export function renamePlayer(
    context: AppContext,
    { id, name }: Pick<Player, 'id' | 'name'>,
): Promise<Player> {
    const { players, commit } = context.repositories
    return context.runExclusive(async () => {
        const player = { ...(await requireRecord(players, id)), name: playerNameSchema.parse(name) }
        await commit([players.prepareSave(player)])
        return player
    })
}
