import dayjs from 'dayjs'
import { formatPoints } from '@/components/organisms/players/profileText'
import { createRateValue, describeValue } from '@/components/organisms/report/figures/figure'
import type { Trend, TrendPoint, TrendUnit } from '@/statistics/profile'
import { formatDate, formatShortDate } from '@/utils/formatTime'

const AXIS_DATE_FORMATS: Record<TrendUnit, string> = {
    day: 'D MMM',
    week: 'D MMM',
    month: 'MMM YYYY',
    year: 'YYYY',
}

/** Short enough for three dates on a small phone's axis. */
export function formatAxisDate(startAt: number, unit: TrendUnit): string {
    return dayjs(startAt).format(AXIS_DATE_FORMATS[unit])
}

/** A date in a sentence: "7 Jan", "Nov 2026". */
function formatTrendDate(startAt: number, unit: TrendUnit): string {
    return unit === 'day' || unit === 'week'
        ? formatShortDate(startAt)
        : formatAxisDate(startAt, unit)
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
