import { getRodCounts } from '@/statistics/counts/pooling'
import type { Counts, Destination, MapMark, PassRoute, Tally } from '@/statistics/counts/types'
import { getRate, getTotal, type Rate, sumTally } from './rates'

export interface MidfieldSummary {
    possessions: number
    /** Completed passes of pass attempts. */
    passSuccess: Rate
    routes: Record<PassRoute, Rate>
    /** Where every pass attempt went; all but `ownAttack` failed. */
    destinations: Tally<Destination>
    /** Goals of midfield shots. */
    directGoals: Rate
    /** Balls won of the opposing midfield's pass attempts. */
    interceptions: Rate
    goalsAfterPass: number
    marks: readonly MapMark[]
}

export function getPassSuccess(counts: Counts): Rate {
    const { destinations } = getRodCounts(counts, 'midfield')
    return { count: destinations.ownAttack ?? 0, total: sumTally(destinations) }
}

export function summarizeMidfield(counts: Counts): MidfieldSummary {
    const { destinations, marks } = getRodCounts(counts, 'midfield')
    return {
        possessions: getTotal(counts, 'midfield', 'possessions'),
        passSuccess: getPassSuccess(counts),
        routes: {
            wall: getRate(counts, 'midfield', 'wallCompletions', 'wallPasses'),
            lane: getRate(counts, 'midfield', 'laneCompletions', 'lanePasses'),
        },
        destinations,
        directGoals: getRate(counts, 'midfield', 'goals', 'shots'),
        interceptions: getRate(counts, 'midfield', 'passesIntercepted', 'passesFaced'),
        goalsAfterPass: getTotal(counts, 'midfield', 'goalsAfterPass'),
        marks,
    }
}
