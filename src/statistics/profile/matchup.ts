import type { Counts } from '@/statistics/counts/types'
import type { Rate } from '@/statistics/summaries/rates'
import { type PlayerSet, poolPlayerCounts, selectAppearances } from './playerSets'
import { compareRates, type RateChange } from './rateChange'
import { type PlayerTotals, poolRate, sumTotals } from './results'
import { ROD_RATE_NAMES, ROD_RATES, type RodRateName } from './rodRates'

export interface LevelComparison {
    name: RodRateName
    /** Against the opponent. */
    rate: Rate
    /** While the opponent was not at the table. */
    usualRate: Rate
    change: RateChange | null
}

/** One player's half of a head-to-head. */
export interface Matchup {
    /** Oldest first, with only the appearances against the opponent. */
    sets: PlayerSet[]
    totals: PlayerTotals
    counts: Counts
    levels: LevelComparison[]
}

export function buildMatchup(playerSets: readonly PlayerSet[], opponentId: string): Matchup {
    const sets = selectAppearances(playerSets, ({ opponentIds }) =>
        opponentIds.includes(opponentId),
    )
    const otherSets = selectAppearances(
        playerSets,
        ({ opponentIds }) => !opponentIds.includes(opponentId),
    )
    const counts = poolPlayerCounts(sets)
    const levels = ROD_RATE_NAMES.map(name => {
        const rate = ROD_RATES[name](counts)
        const usualRate = poolRate(otherSets, ROD_RATES[name])
        return { name, rate, usualRate, change: compareRates(rate, usualRate) }
    })
    return { sets, totals: sumTotals(sets), counts, levels }
}
