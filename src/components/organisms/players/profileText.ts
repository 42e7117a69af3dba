import { formatRate } from '@/components/organisms/report/reportText'
import { isSmallSample, MIN_FINDING_SAMPLE_COUNT, type Rate } from '@/statistics'
import type {
    PlayerTotals,
    ProfileFilter,
    RateChange,
    Results,
    TrendStatistic,
} from '@/statistics/profile'
import type { Palette } from '@/theme'
import type { SetFormat } from '@/types'
import { formatCount, formatInteger, formatPercent, formatScore } from '@/utils/formatNumber'

export const FORMAT_FILTER_LABELS: Record<SetFormat, string> = {
    '1v1': 'Singles',
    '2v2': 'Doubles',
    relay: 'Relay',
}

export const STATISTIC_LABELS: Record<TrendStatistic, string> = {
    conversion: 'Conversion',
    passSuccess: 'Midfield passes',
    clearancesKept: 'Clearances kept',
    shotsStopped: 'Shots stopped',
    setsWon: 'Sets won',
}

export const CHANGE_TONES: Record<RateChange['direction'], keyof Palette> = {
    up: 'success',
    down: 'error',
    unclear: 'muted',
}

export const SMALL_SAMPLE_NOTE = `* Fewer than ${MIN_FINDING_SAMPLE_COUNT} balls: too few to judge.`

/** Whether a rate is shown with an asterisk. 0 of 0 is a dash, which needs none. */
export function hasSmallSampleMark(rate: Rate): boolean {
    return rate.total > 0 && isSmallSample(rate)
}

/** "33%", or "33%*" for a small sample. */
export function formatMarkedPercent(rate: Rate): string {
    return `${formatPercent(rate.count, rate.total)}${hasSmallSampleMark(rate) ? '*' : ''}`
}

/** "33% · 3 of 9". */
export function describeRate(rate: Rate): string {
    return `${formatPercent(rate.count, rate.total)} · ${formatRate(rate)}`
}

/** "+14", "−3", "±0". */
export function formatDifference(difference: number): string {
    if (difference === 0) return '±0'
    return `${difference > 0 ? '+' : '−'}${formatInteger(Math.abs(difference))}`
}

/** "+12 points". */
export function formatPoints({ points }: RateChange): string {
    return `${formatDifference(points)} ${Math.abs(points) === 1 ? 'point' : 'points'}`
}

/** "15 won · 9 lost", with the draws if there are any. */
export function describeResults({ won, lost, drawn }: Results): string {
    return `${won} won · ${lost} lost${drawn > 0 ? ` · ${drawn} drawn` : ''}`
}

/** "24 sets · 15 won · goals 104–83". */
export function describeTotals({ setCount, won, goals }: PlayerTotals): string {
    if (setCount === 0) return 'No sets'
    return `${formatCount(setCount, 'set')} · ${won} won · goals ${formatScore(goals.scored, goals.conceded)}`
}

export function describePeriod(dayCount: ProfileFilter['dayCount']): string {
    return dayCount === null ? 'All time' : `Last ${dayCount} days`
}

/** "Doubles · Last 30 days". */
export function describeFilter({ format, dayCount }: ProfileFilter): string {
    return `${format ? FORMAT_FILTER_LABELS[format] : 'All formats'} · ${describePeriod(dayCount)}`
}
