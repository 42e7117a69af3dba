import type { DerivedEvents } from '@/statistics/events/deriveEvents'
import { findIntervalIndex, type LineupInterval } from '@/statistics/lineups'
import type { ByRod, BySide } from '@/types'
import { countPossession, type TableCounts } from './countPossession'
import { createRodCounts, increment } from './pooling'
import type { ByRole, Counts, RodCounts } from './types'

/** Plain JSON without player ids. A role's counts belong to the player who had that role. */
export interface IntervalStatistics extends LineupInterval {
    counts: BySide<ByRole<Counts>>
}

function createTeamCounts(): ByRod<RodCounts> {
    return {
        goalie: createRodCounts(),
        defense: createRodCounts(),
        midfield: createRodCounts(),
        attack: createRodCounts(),
    }
}

function splitByRole({ goalie, defense, midfield, attack }: ByRod<RodCounts>): ByRole<Counts> {
    return { attack: { midfield, attack }, defense: { goalie, defense } }
}

/** A possession belongs to the interval in which it starts. */
export function countIntervals(
    intervals: readonly LineupInterval[],
    { possessions, goals }: DerivedEvents,
): IntervalStatistics[] {
    const tables = intervals.map((): TableCounts => ({
        A: createTeamCounts(),
        B: createTeamCounts(),
    }))
    for (let index = 0; index < possessions.length; index += 1) {
        const table = tables[findIntervalIndex(intervals, possessions[index].startMs)]
        countPossession(possessions, index, table)
    }
    for (const goal of goals) {
        if (goal.isOwnGoal || !goal.possession) {
            const { totals } = tables[findIntervalIndex(intervals, goal.tMs)][goal.team].attack
            increment(totals, goal.isOwnGoal ? 'opposingOwnGoals' : 'unattributedGoals')
        }
    }
    return intervals.map((interval, index) => ({
        ...interval,
        counts: { A: splitByRole(tables[index].A), B: splitByRole(tables[index].B) },
    }))
}

/** The intervals of a set without tracking, which hold no rod. */
export function createUntrackedIntervals(
    intervals: readonly LineupInterval[],
): IntervalStatistics[] {
    return intervals.map(interval => ({
        ...interval,
        counts: { A: { attack: {}, defense: {} }, B: { attack: {}, defense: {} } },
    }))
}
