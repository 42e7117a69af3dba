import type { Counts } from '../counts/types'
import { listOpponentRows, type OpponentRow } from './opponents'
import { poolPlayerCounts, type PlayerSet } from './playerSets'
import { sumTotals, type PlayerTotals } from './results'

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
