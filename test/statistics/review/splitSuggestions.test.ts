import { findSplitSuggestions } from '@/statistics/review'
import type { GameSet, Possession, SetRecord, Side } from '@/types'
import { gameSetFactory, goalFactory, possessionFactory } from '../../factories'

/** `scorers` has one letter a goal. The goals are 60 s apart, starting at 60 s. */
function buildRecord(
    scorers: string,
    set: Partial<GameSet> = {},
    possessions: Possession[] = [],
): SetRecord {
    const goals = [...scorers].map((team, index) =>
        goalFactory.build({ team: team as Side, tMs: (index + 1) * 60_000 }),
    )
    return { set: gameSetFactory.build(set), possessions, goals }
}

test('one whole set gets no suggestion', () => {
    expect(findSplitSuggestions(buildRecord('ABABAAA'))).toEqual([])
})

test('a set to 7 gets no suggestion at 5', () => {
    expect(findSplitSuggestions(buildRecord('AAAAABAA'))).toEqual([])
})

test('a winning score that a whole set follows is suggested between the two goals', () => {
    expect(findSplitSuggestions(buildRecord('AAAAABBBBB'))).toEqual([
        { reason: 'winningScore', tMs: 330_000, pauseMs: 0, score: { A: 5, B: 0 } },
    ])
})

test('a winning score with a late serve after it is suggested in the middle of the pause', () => {
    const shot = possessionFactory.build({ startMs: 298_000, endMs: 299_900 })
    const serve = possessionFactory.build({ startMs: 312_000, isRestart: true })

    expect(findSplitSuggestions(buildRecord('AAAAAB', {}, [shot, serve]))).toMatchObject([
        { reason: 'winningScore', tMs: 306_000 },
    ])
})

test('play that goes on after a false goal is no break', () => {
    const possessions = [
        possessionFactory.build({ startMs: 61_000, endMs: 95_000 }),
        possessionFactory.build({ startMs: 100_000, isRestart: true }),
    ]

    expect(findSplitSuggestions(buildRecord('AB', {}, possessions))).toEqual([])
})

test('a rejected goal does not count towards the winning score', () => {
    const record = buildRecord('AAAAABBBBB')
    record.goals[0].state = 'rejected'

    expect(findSplitSuggestions(record)).toEqual([])
})

test.each([
    [20_000, 1],
    [19_999, 0],
])('a break of %i ms between two goals gives %i suggestions', (durationMs, expectedCount) => {
    const breaks = [{ startMs: 70_000, endMs: 70_000 + durationMs }]

    expect(findSplitSuggestions(buildRecord('AB', { breaks }))).toHaveLength(expectedCount)
})

test('a break before the first or after the last goal is no split', () => {
    const breaks = [
        { startMs: 0, endMs: 50_000 },
        { startMs: 125_000, endMs: 200_000 },
    ]

    expect(findSplitSuggestions(buildRecord('AB', { breaks }))).toEqual([])
})

test('a break in a relay is no split', () => {
    const breaks = [{ startMs: 70_000, endMs: 110_000 }]

    expect(findSplitSuggestions(buildRecord('AB', { format: 'relay', breaks }))).toEqual([])
})
