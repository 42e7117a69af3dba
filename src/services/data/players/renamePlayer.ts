import type { AppContext } from '@/services/data/appContext'
import { requireRecord } from '@/services/data/requireRecord'
import { playerNameSchema } from '@/services/validation'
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
