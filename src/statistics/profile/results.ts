import type { Counts } from '@/statistics/counts/types'
import type { Rate } from '@/statistics/summaries/rates'
import type { GoalBalance, PlayerSet } from './playerSets'

export type SetResult = 'won' | 'lost' | 'drawn'

export interface Results extends Record<SetResult, number> {
    setCount: number
}

export interface PlayerTotals extends Results {
    /** The teams' goals during the player's appearances. */
    goals: GoalBalance
}

export function getSetResult({ score }: Pick<PlayerSet, 'score'>): SetResult {
    if (score.scored === score.conceded) return 'drawn'
    return score.scored > score.conceded ? 'won' : 'lost'
}

export function sumTotals(sets: readonly PlayerSet[]): PlayerTotals {
    const goals = { scored: 0, conceded: 0 }
    const totals = { setCount: sets.length, won: 0, lost: 0, drawn: 0, goals }
    for (const set of sets) {
        totals[getSetResult(set)] += 1
        for (const appearance of set.appearances) {
            goals.scored += appearance.goals.scored
            goals.conceded += appearance.goals.conceded
        }
    }
    return totals
}

/** Equals `getRate` of the pooled counts, without the cost of pooling samples and marks. */
export function poolRate(sets: readonly PlayerSet[], getRate: (counts: Counts) => Rate): Rate {
    const pooled = { count: 0, total: 0 }
    for (const set of sets) {
        for (const { counts } of set.appearances) {
            const { count, total } = getRate(counts)
            pooled.count += count
            pooled.total += total
        }
    }
    return pooled
}
