import type { Counts } from '@/statistics/counts/types'
import { getConversion } from '@/statistics/summaries/attack'
import { getClearancesKept, getShotsStopped } from '@/statistics/summaries/defense'
import { getPassSuccess } from '@/statistics/summaries/midfield'
import type { Rate } from '@/statistics/summaries/rates'

/** The rates by which a player's level is followed and compared. */
export const ROD_RATE_NAMES = [
    'conversion',
    'passSuccess',
    'clearancesKept',
    'shotsStopped',
] as const
export type RodRateName = (typeof ROD_RATE_NAMES)[number]

export const ROD_RATES: Record<RodRateName, (counts: Counts) => Rate> = {
    conversion: getConversion,
    passSuccess: getPassSuccess,
    clearancesKept: getClearancesKept,
    shotsStopped: getShotsStopped,
}
