import type { BySide, SetRecord, Side } from '@/types'
import {
    countIntervals,
    createUntrackedIntervals,
    type IntervalStatistics,
} from './counts/countIntervals'
import { poolCounts } from './counts/pooling'
import type { Counts } from './counts/types'
import { type DerivedEvents, deriveEvents } from './events/deriveEvents'
import { countScore, type DerivationOptions } from './events/goalSelection'
import { resolveLineupIntervals } from './lineups'
import { getRodStats, type RodStats } from './summaries/rodStats'

export interface SetStatistics extends DerivedEvents {
    score: BySide<number>
    /** False when the goals were entered without tracking; all counts are then empty. */
    isTracked: boolean
    intervals: IntervalStatistics[]
    /** Each team's counts, pooled over `intervals`. */
    counts: BySide<Counts>
    rodStats: BySide<RodStats>
}

/** Pools both roles of the team on `side`. */
export function poolTeamCounts(
    intervals: readonly Pick<IntervalStatistics, 'counts'>[],
    side: Side,
): Counts {
    return poolCounts(
        intervals.flatMap(({ counts }) => [counts[side].attack, counts[side].defense]),
    )
}

/** Derives all of a set's statistics from its events and review decisions. */
export function deriveSetStatistics(
    { set, possessions, goals }: SetRecord,
    options: DerivationOptions = {},
): SetStatistics {
    const isTracked = set.analysisVersion !== null
    const events = deriveEvents(isTracked ? possessions : [], goals, options)
    const lineupIntervals = resolveLineupIntervals(set, goals, options)
    const intervals = isTracked
        ? countIntervals(lineupIntervals, events)
        : createUntrackedIntervals(lineupIntervals)
    const counts = { A: poolTeamCounts(intervals, 'A'), B: poolTeamCounts(intervals, 'B') }
    return {
        ...events,
        score: countScore(goals, options),
        isTracked,
        intervals,
        counts,
        rodStats: { A: getRodStats(counts.A), B: getRodStats(counts.B) },
    }
}
