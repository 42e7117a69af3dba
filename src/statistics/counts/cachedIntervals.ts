import mapValues from 'lodash/mapValues'
import type { LineupInterval } from '@/statistics/lineups'
import type { BySide, Side } from '@/types'
import type { IntervalStatistics } from './countIntervals'
import type { ByRole, Counts, Role } from './types'

/**
 * The stored form of `IntervalStatistics`. Each role's counts are JSON text of their own, because
 * parsing dominates the load of a profile, which needs only one or two of the four roles.
 */
export interface CachedInterval extends LineupInterval {
    countsJson: BySide<ByRole<string>>
}

export function encodeInterval({ counts, ...interval }: IntervalStatistics): CachedInterval {
    const countsJson = mapValues(counts, roles => mapValues(roles, role => JSON.stringify(role)))
    return { ...interval, countsJson }
}

export function decodeCounts({ countsJson }: CachedInterval, side: Side, role: Role): Counts {
    return JSON.parse(countsJson[side][role])
}

/** The counts of both roles, whose rods do not overlap. */
export function decodeTeamCounts(interval: CachedInterval, side: Side): Counts {
    return { ...decodeCounts(interval, side, 'attack'), ...decodeCounts(interval, side, 'defense') }
}
