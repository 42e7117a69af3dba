import { buildTrend, type PlayerSet } from '@/statistics/profile'
import type { Step } from '../buildRecord'
import {
    buildAttacks,
    buildPlayerSets,
    buildSingles,
    GOAL_OF_A,
    GOAL_OF_B,
} from './buildPlayerSets'

const getDayStart = (dayIndex: number): number => new Date(2026, 0, 1 + dayIndex).getTime()

function buildDatedSets(...entries: [dayIndex: number, steps: Step[]][]): PlayerSet[] {
    const records = entries.map(([dayIndex, steps]) =>
        buildSingles(steps, 'ben', { recordedAt: getDayStart(dayIndex) + 60_000 }),
    )
    return buildPlayerSets('ana', ...records)
}

it('pools the sets of one day into one point', () => {
    const sets = buildDatedSets([0, buildAttacks(1, 1)], [0, buildAttacks(1, 9)])

    expect(buildTrend(sets, 'conversion').points).toEqual([
        { startAt: getDayStart(0), rate: { count: 2, total: 10 } },
    ])
})

it('keeps a day without balls as 0 of 0', () => {
    const sets = buildDatedSets([0, [GOAL_OF_A]], [1, [GOAL_OF_B]], [2, [GOAL_OF_A]])

    expect(buildTrend(sets, 'conversion').points.map(({ rate }) => rate.total)).toEqual([1, 0, 1])
})

it('follows the share of sets won', () => {
    const sets = buildDatedSets([0, [GOAL_OF_A]], [0, [GOAL_OF_B]], [0, []])

    expect(buildTrend(sets, 'setsWon').points[0].rate).toEqual({ count: 1, total: 3 })
})

it.each([
    [16, 1, 'day'],
    [17, 1, 'week'],
    [17, 7, 'month'],
    [37, 31, 'year'],
])('groups %i sets that are %i days apart by %s', (setCount, dayGap, unit) => {
    const entries = Array.from({ length: setCount }, (_, index): [number, Step[]] => [
        index * dayGap,
        [],
    ])

    expect(buildTrend(buildDatedSets(...entries), 'setsWon').unit).toBe(unit)
})

it('compares the later half with the earlier half', () => {
    const sets = buildDatedSets([0, buildAttacks(2, 20)], [3, buildAttacks(10, 20)])

    expect(buildTrend(sets, 'conversion').change).toEqual({
        points: 40,
        direction: 'up',
        sinceAt: getDayStart(3),
    })
})

it('reports no change for a single day', () => {
    expect(buildTrend(buildDatedSets([0, buildAttacks(5, 20)]), 'conversion').change).toBeNull()
})
