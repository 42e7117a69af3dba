export const MAX_PLAYER_NAME_LENGTH = 40

export interface Player {
    id: string
    name: string
    /** Epoch milliseconds. */
    createdAt: number
}
