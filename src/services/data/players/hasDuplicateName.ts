import type { Player } from '@/types'

function normalizeName(name: string): string {
    return name.trim().normalize().toLowerCase()
}

/** Whether a player other than `ownId` has `name`, in any case. Duplicates are allowed. */
export function hasDuplicateName(players: Player[], name: string, ownId?: string): boolean {
    const normalizedName = normalizeName(name)
    return players.some(
        player => player.id !== ownId && normalizeName(player.name) === normalizedName,
    )
}
