import type { Player } from '@/types'
import type { Random } from './random'

export interface PlayingStyle {
    /** From 0 to 1. */
    skill: number
    shotWaitMs: number
    /** Below about 300 ms the attack tempo is readable. */
    shotWaitDeviationMs: number
    /** Across the goal, as the shooter sees the table: 0.5 is its middle. */
    favoriteGoalY: number
    wallPassShare: number
}

export interface SamplePlayer extends Player {
    style: PlayingStyle
}

const NAMES = [
    'Mara Lindqvist',
    'Jonas Weber',
    'Inès Moreau',
    'Tomás Ruiz',
    'Priya Nair',
    'Kofi Mensah',
    'Yuki Tanaka',
    'Sam Okafor',
]

/** The first player has a readable attack tempo. */
export function generatePlayers(
    random: Random,
    playerCount: number,
    createdAt: number,
): SamplePlayer[] {
    return Array.from({ length: playerCount }, (_, index) => ({
        id: random.drawId(),
        name: NAMES[index] ?? `Player ${index + 1}`,
        createdAt: createdAt + index,
        style: {
            skill: index === 0 ? 0.6 : random.drawBetween(0.3, 0.8),
            shotWaitMs: index === 0 ? 3200 : random.drawBetween(4500, 7500),
            shotWaitDeviationMs: index === 0 ? 220 : 3800,
            favoriteGoalY: random.drawItem([0.39, 0.5, 0.61]),
            wallPassShare: random.drawBetween(0.2, 0.8),
        },
    }))
}
