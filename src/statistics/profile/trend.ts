import dayjs from 'dayjs'
import sumBy from 'lodash/sumBy'
import type { Rate } from '@/statistics/summaries/rates'
import type { PlayerSet } from './playerSets'
import { compareRates, type RateChange } from './rateChange'
import { poolRate, sumTotals } from './results'
import { ROD_RATE_NAMES, ROD_RATES } from './rodRates'

/**
 * Past these counts the next longer unit is used, so that a point pools enough balls to show a
 * level. Months are kept for longer, because years would give only two or three points.
 */
const MAX_POINT_COUNTS = { day: 16, week: 16, month: 36 }

export const TREND_STATISTICS = [...ROD_RATE_NAMES, 'setsWon'] as const
export type TrendStatistic = (typeof TREND_STATISTICS)[number]

export type TrendUnit = 'day' | 'week' | 'month' | 'year'

export interface TrendPoint {
    /** Epoch milliseconds of the start of the day, week, month or year. */
    startAt: number
    /** 0 of 0 is a gap. */
    rate: Rate
}

/** The pooled rate from `sinceAt` on, against the pooled rate before it. */
export interface TrendChange extends RateChange {
    sinceAt: number
}

export interface Trend {
    unit: TrendUnit
    /** One for each unit of time that has a set, oldest first. */
    points: TrendPoint[]
    change: TrendChange | null
}

interface SetGroup {
    startAt: number
    sets: PlayerSet[]
}

/** Stops at the first group past `maxCount`. */
function groupByDate(sets: readonly PlayerSet[], unit: TrendUnit, maxCount: number): SetGroup[] {
    const groups: SetGroup[] = []
    let endAt = -Infinity
    for (const set of sets) {
        if (set.recordedAt > endAt) {
            const date = dayjs(set.recordedAt)
            groups.push({ startAt: date.startOf(unit).valueOf(), sets: [] })
            endAt = date.endOf(unit).valueOf()
        }
        if (groups.length > maxCount) break
        groups[groups.length - 1].sets.push(set)
    }
    return groups
}

/** Uses the shortest unit that gives few enough points. */
function groupSets(sets: readonly PlayerSet[]): { unit: TrendUnit; groups: SetGroup[] } {
    for (const unit of ['day', 'week', 'month'] as const) {
        const maxCount = MAX_POINT_COUNTS[unit]
        const groups = groupByDate(sets, unit, maxCount)
        if (groups.length <= maxCount) return { unit, groups }
    }
    return { unit: 'year', groups: groupByDate(sets, 'year', Infinity) }
}

export function getStatisticRate(sets: readonly PlayerSet[], statistic: TrendStatistic): Rate {
    return statistic === 'setsWon'
        ? { count: sumTotals(sets).won, total: sets.length }
        : poolRate(sets, ROD_RATES[statistic])
}

function sumRates(points: readonly TrendPoint[]): Rate {
    return {
        count: sumBy(points, ({ rate }) => rate.count),
        total: sumBy(points, ({ rate }) => rate.total),
    }
}

/** Compares the later half of the points with the earlier half. */
function findChange(points: readonly TrendPoint[]): TrendChange | null {
    const measured = points.filter(({ rate }) => rate.total > 0)
    const middleIndex = Math.floor(measured.length / 2)
    const later = measured.slice(middleIndex)
    const change = compareRates(sumRates(later), sumRates(measured.slice(0, middleIndex)))
    return change && { ...change, sinceAt: later[0].startAt }
}

/** `sets` are oldest first. */
export function buildTrend(sets: readonly PlayerSet[], statistic: TrendStatistic): Trend {
    const { unit, groups } = groupSets(sets)
    const points = groups.map(group => ({
        startAt: group.startAt,
        rate: getStatisticRate(group.sets, statistic),
    }))
    return { unit, points, change: findChange(points) }
}
