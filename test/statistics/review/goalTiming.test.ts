import {
    findNearbyGoal,
    findNextPendingGoal,
    getGoalClip,
    getRestartClip,
} from '@/statistics/review'
import { goalFactory } from '../../factories'

const BOUNDS = { startMs: 10_000, endMs: 100_000 }

test.each([
    [50_000, { startMs: 45_000, endMs: 52_000 }],
    [12_000, { startMs: 10_000, endMs: 14_000 }],
    [99_000, { startMs: 94_000, endMs: 100_000 }],
])('the clip of a goal at %i ms is %j', (tMs, expected) => {
    expect(getGoalClip(tMs, BOUNDS)).toEqual(expected)
})

test.each([
    [53_000, 55_000],
    [90_000, 57_000],
])('the clip of a restart at %i ms after a goal at 50 s ends at %i ms', (restartMs, endMs) => {
    expect(getRestartClip({ goalMs: 50_000, restartMs }, BOUNDS)).toEqual({
        startMs: 45_000,
        endMs,
    })
})

describe('findNextPendingGoal', () => {
    const goals = (['pending', 'pending', 'confirmed', 'pending'] as const).map(state =>
        goalFactory.build({ state }),
    )

    test('decided goals are skipped', () => {
        expect(findNextPendingGoal(goals, goals[1])).toBe(goals[3])
    })

    test('the last goal is followed by the first pending one', () => {
        expect(findNextPendingGoal(goals, goals[3])).toBe(goals[0])
    })

    test('the only pending goal has no successor', () => {
        expect(findNextPendingGoal(goals.slice(2), goals[3])).toBeUndefined()
    })
})

describe('findNearbyGoal', () => {
    const goal = goalFactory.build({ tMs: 20_000 })

    test.each([
        [17_000, goal],
        [23_000, goal],
        [23_001, undefined],
    ])('the window around a goal at 20 s is checked at %i ms', (tMs, expected) => {
        expect(findNearbyGoal([goal], { id: 'new', tMs })).toBe(expected)
    })

    test('a goal is not near itself', () => {
        expect(findNearbyGoal([goal], goal)).toBeUndefined()
    })

    test('a rejected goal is ignored', () => {
        const rejectedGoal = { ...goal, state: 'rejected' as const }

        expect(findNearbyGoal([rejectedGoal], { id: 'new', tMs: 20_000 })).toBeUndefined()
    })
})
