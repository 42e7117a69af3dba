import { Factory } from 'fishery'
import type { Player } from '@/types'

export const playerFactory = Factory.define<Player>(({ sequence }) => ({
    id: `player-${sequence}`,
    name: `Player ${sequence}`,
    createdAt: Date.UTC(2026, 0, 1) + sequence,
}))
