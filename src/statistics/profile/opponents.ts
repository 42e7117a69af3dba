import sortBy from 'lodash/sortBy'
import { getConversion } from '@/statistics/summaries/attack'
import { getRatio, type Rate } from '@/statistics/summaries/rates'
import type { PlayerSet } from './playerSets'
import { type PlayerTotals, poolRate, sumTotals } from './results'

/** A player's figures while one opponent was at the table too. */
export interface OpponentRow extends PlayerTotals {
    opponentId: string
    conversion: Rate
}

export type OpponentColumn = 'name' | 'sets' | 'goals' | 'conversion'

export interface OpponentOrder {
    column: OpponentColumn
    isDescending: boolean
}

/** Each opponent's sets hold only the appearances against that opponent. */
function groupByOpponent(sets: readonly PlayerSet[]): Map<string, PlayerSet[]> {
    const groups = new Map<string, PlayerSet[]>()
    for (const set of sets) {
        for (const appearance of set.appearances) {
            for (const opponentId of appearance.opponentIds) {
                const group = groups.get(opponentId) ?? []
                const lastSet = group.at(-1)
                if (lastSet?.id === set.id) lastSet.appearances.push(appearance)
                else group.push({ ...set, appearances: [appearance] })
                groups.set(opponentId, group)
            }
        }
    }
    return groups
}

/** A doubles set is in the rows of both opponents, so the rows do not sum to the totals. */
export function listOpponentRows(sets: readonly PlayerSet[]): OpponentRow[] {
    return Array.from(groupByOpponent(sets), ([opponentId, sharedSets]) => ({
        ...sumTotals(sharedSets),
        opponentId,
        conversion: poolRate(sharedSets, getConversion),
    }))
}

/** Null for a row without a value in the column. */
const SORT_VALUES = {
    sets: row => row.setCount,
    goals: row => row.goals.scored - row.goals.conceded,
    conversion: row => getRatio(row.conversion),
} satisfies Record<string, (row: OpponentRow) => number | null>

/** Rows without a value come last in both directions. Ties are in alphabetical order. */
export function sortOpponentRows(
    rows: readonly OpponentRow[],
    { column, isDescending }: OpponentOrder,
    getName: (playerId: string) => string,
): OpponentRow[] {
    const { compare } = new Intl.Collator()
    const byName = [...rows].sort((first, second) =>
        compare(getName(first.opponentId), getName(second.opponentId)),
    )
    if (column === 'name') return isDescending ? byName.reverse() : byName

    const getValue: (row: OpponentRow) => number | null = SORT_VALUES[column]
    const sign = isDescending ? -1 : 1
    return sortBy(byName, row => {
        const value = getValue(row)
        return value === null ? Infinity : sign * value
    })
}
