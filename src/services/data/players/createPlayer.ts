import { v4 as createId } from 'uuid'
import type { AppContext } from '@/services/data/appContext'
import { playerNameSchema } from '@/services/validation'
import type { Player } from '@/types'

export function createPlayer(context: AppContext, { name }: Pick<Player, 'name'>): Promise<Player> {
    const { players, commit } = context.repositories
    return context.runOnce(`createPlayer:${name}`, async () => {
        const player = { id: createId(), name: playerNameSchema.parse(name), createdAt: Date.now() }
        await commit([players.prepareSave(player)])
        return player
    })
}
