import type { Counts } from '@/statistics/counts/types'
import { listOpponentRows, type OpponentRow } from './opponents'
import { type PlayerSet, poolPlayerCounts } from './playerSets'
import { type PlayerTotals, sumTotals } from './results'

export interface Profile {
    /** Oldest first. */
    sets: readonly PlayerSet[]
    totals: PlayerTotals
    counts: Counts
    opponents: OpponentRow[]
}

export function buildProfile(sets: readonly PlayerSet[]): Profile {
    return {
        sets,
        totals: sumTotals(sets),
        counts: poolPlayerCounts(sets),
        opponents: listOpponentRows(sets),
    }
}
