import dayjs from 'dayjs'
import type { SetFormat } from '@/types'
import type { PlayerSet } from './playerSets'

export interface ProfileFilter {
    /** Null accepts every format. */
    format: SetFormat | null
    /** The number of calendar days up to and including today. Null accepts every date. */
    dayCount: number | null
}

export const EMPTY_PROFILE_FILTER: ProfileFilter = { format: null, dayCount: null }

export function filterSets(
    sets: readonly PlayerSet[],
    { format, dayCount }: ProfileFilter,
    nowMs = Date.now(),
): PlayerSet[] {
    const earliestAt =
        dayCount === null
            ? -Infinity
            : dayjs(nowMs)
                  .subtract(dayCount - 1, 'day')
                  .startOf('day')
                  .valueOf()
    return sets.filter(
        set => (format === null || set.format === format) && set.recordedAt >= earliestAt,
    )
}
