import type { AppContext } from '@/services/data/appContext'

/** Lineups keep `playerId`, which then reads as an unknown player. */
export function deletePlayer(context: AppContext, playerId: string): Promise<void> {
    const { players, commit } = context.repositories
    return context.runExclusive(() => commit([players.prepareDelete(playerId)]))
}
