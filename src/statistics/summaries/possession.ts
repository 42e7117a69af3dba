import { getRodCounts } from '@/statistics/counts/pooling'
import type { Counts, Destination, Tally } from '@/statistics/counts/types'
import type { BallOrigin } from '@/statistics/events/types'
import { type ByRod, type Rod, RODS } from '@/types'
import { getTotal, sumTally } from './rates'

export interface RodPossession {
    played: number
    lost: number
    heldMs: number
    origins: Tally<BallOrigin>
    losses: Tally<Destination>
}

export interface PossessionSummary {
    played: number
    lost: number
    heldMs: number
    rods: ByRod<RodPossession>
}

export function mapRods<Value>(getValue: (rod: Rod) => Value): ByRod<Value> {
    return {
        goalie: getValue('goalie'),
        defense: getValue('defense'),
        midfield: getValue('midfield'),
        attack: getValue('attack'),
    }
}

export function summarizePossession(counts: Counts): PossessionSummary {
    const rods = mapRods((rod): RodPossession => {
        const { origins, losses } = getRodCounts(counts, rod)
        return {
            played: getTotal(counts, rod, 'possessions'),
            lost: sumTally(losses),
            heldMs: getTotal(counts, rod, 'heldMs'),
            origins,
            losses,
        }
    })
    const sumRods = (name: 'played' | 'lost' | 'heldMs'): number =>
        RODS.reduce((sum, rod) => sum + rods[rod][name], 0)
    return { played: sumRods('played'), lost: sumRods('lost'), heldMs: sumRods('heldMs'), rods }
}
