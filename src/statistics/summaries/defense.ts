import { getRodCounts } from '@/statistics/counts/pooling'
import type { Counts, Destination } from '@/statistics/counts/types'
import type { ByRod } from '@/types'
import { getRate, getTotal, type Rate, sumTally } from './rates'

export interface Clearances {
    /** The sum of `toMidfield`, `toAttack` and `intercepted`. */
    total: number
    toMidfield: number
    toAttack: number
    intercepted: number
    /** `intercepted` by the opposing rod that took the ball. */
    interceptedBy: ByRod<number>
    /** Forward releases that returned to the goalie or defense. They are no part of `total`. */
    cameBack: number
}

export interface DefenseSummary {
    clearances: Clearances
    clearancesKept: Rate
    /** Of the opponent's shots that reached the back rods. */
    shotsStopped: Rate
    /** Goals of the goalie's and the defense's shots. */
    goalsFromBack: Rate
}

function countDestination(counts: Counts, destination: Destination): number {
    return (
        (getRodCounts(counts, 'goalie').destinations[destination] ?? 0) +
        (getRodCounts(counts, 'defense').destinations[destination] ?? 0)
    )
}

export function getClearances(counts: Counts): Clearances {
    const toMidfield = countDestination(counts, 'ownMidfield')
    const toAttack = countDestination(counts, 'ownAttack')
    const interceptedBy = {
        goalie: countDestination(counts, 'opposingGoalie'),
        defense: countDestination(counts, 'opposingDefense'),
        midfield: countDestination(counts, 'opposingMidfield'),
        attack: countDestination(counts, 'opposingAttack'),
    }
    const intercepted = sumTally(interceptedBy)
    return {
        total: toMidfield + toAttack + intercepted,
        toMidfield,
        toAttack,
        intercepted,
        interceptedBy,
        cameBack: countDestination(counts, 'ownGoalie') + countDestination(counts, 'ownDefense'),
    }
}

export function getClearancesKept(counts: Counts): Rate {
    const { toMidfield, toAttack, total } = getClearances(counts)
    return { count: toMidfield + toAttack, total }
}

export function getShotsStopped(counts: Counts): Rate {
    return getRate(counts, 'defense', 'shotsStopped', 'shotsFaced')
}

export function summarizeDefense(counts: Counts): DefenseSummary {
    return {
        clearances: getClearances(counts),
        clearancesKept: getClearancesKept(counts),
        shotsStopped: getShotsStopped(counts),
        goalsFromBack: {
            count: getTotal(counts, 'goalie', 'goals') + getTotal(counts, 'defense', 'goals'),
            total: getTotal(counts, 'goalie', 'shots') + getTotal(counts, 'defense', 'shots'),
        },
    }
}
