import dayjs from 'dayjs'
import type { Trend, TrendPoint, TrendUnit } from '@/statistics/profile'
import { formatDate, formatShortDate } from '@/utils/formatTime'
import { createRateValue, describeValue } from '../../report/figures/figure'
import { formatPoints } from '../profileText'

/** A date on the axis or in a sentence: "7 Jan", "Nov 2026". */
export function formatTrendDate(startAt: number, unit: TrendUnit): string {
    if (unit === 'year') return dayjs(startAt).format('YYYY')
    return unit === 'month' ? dayjs(startAt).format('MMM YYYY') : formatShortDate(startAt)
}

/** The time that one point covers: "Week of 3 Jan". */
export function describePointDate(startAt: number, unit: TrendUnit): string {
    if (unit === 'day') return formatDate(startAt)
    return `${unit === 'week' ? 'Week of ' : ''}${formatTrendDate(startAt, unit)}`
}

/** Null while the sample is too small for a comparison. */
export function describeChange({ change, unit }: Trend): string | null {
    if (change === null) return null
    return change.direction === 'unclear'
        ? 'No clear change'
        : `${formatPoints(change)} since ${formatTrendDate(change.sinceAt, unit)}`
}

/** "Week of 3 Jan: 33%, 3 of 9", for the screen reader. */
export function describePoint({ startAt, rate }: TrendPoint, unit: TrendUnit): string {
    return `${describePointDate(startAt, unit)}: ${describeValue(createRateValue(rate))}`
}

export function describeTrend(label: string, trend: Trend): string {
    return `Chart of ${label.toLowerCase()} by ${trend.unit}. ${describeChange(trend) ?? 'Too early to see a change'}.`
}
