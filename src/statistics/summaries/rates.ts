import { getRodCounts } from '@/statistics/counts/pooling'
import type { Counts, Tally, TotalName } from '@/statistics/counts/types'
import type { Rod } from '@/types'

/** A rate keeps its counts, so that it can be shown with them and pooled. */
export interface Rate {
    count: number
    total: number
}

/** From 0 to 1, or null for 0 of 0. */
export function getRatio({ count, total }: Rate): number | null {
    return total === 0 ? null : count / total
}

export function getTotal(counts: Counts, rod: Rod, name: TotalName): number {
    return getRodCounts(counts, rod).totals[name] ?? 0
}

export function getRate(counts: Counts, rod: Rod, count: TotalName, total: TotalName): Rate {
    return { count: getTotal(counts, rod, count), total: getTotal(counts, rod, total) }
}

export function sumTally<Name extends string>(tally: Tally<Name>): number {
    let sum = 0
    for (const name in tally) {
        sum += tally[name] ?? 0
    }
    return sum
}
