import { findUnexplainedRestarts, findUnusualScoreReason } from '@/statistics/review'
import type { Possession, Side } from '@/types'
import { gameSetFactory, goalFactory, possessionFactory } from '../../factories'

function buildServe(startMs: number, team: Side): Possession {
    return possessionFactory.build({ startMs, team, rod: 'midfield', isRestart: true })
}

describe('findUnexplainedRestarts', () => {
    // Team A serves and shoots at 7 s; team B serves at 15 s.
    const possessions = [
        buildServe(1000, 'A'),
        possessionFactory.build({ startMs: 5000, endMs: 7000 }),
        buildServe(15_000, 'B'),
    ]

    test('the first serve needs no goal', () => {
        expect(findUnexplainedRestarts(possessions.slice(0, 2), [])).toEqual([])
    })

    test.each(['confirmed', 'pending'] as const)('a %s goal explains the next serve', state => {
        const goals = [goalFactory.build({ tMs: 7100, state })]

        expect(findUnexplainedRestarts(possessions, goals)).toEqual([])
    })

    test('a serve without a goal proposes one for the other team just after the last release', () => {
        expect(findUnexplainedRestarts(possessions, [])).toEqual([
            {
                id: possessions[2].id,
                restartMs: 15_000,
                goalMs: 7200,
                team: 'A',
                rejectedGoal: null,
            },
        ])
    })

    test('a rejected goal gives the time and team of the proposal', () => {
        const rejectedGoal = goalFactory.build({ tMs: 7050, team: 'B', state: 'rejected' })

        expect(findUnexplainedRestarts(possessions, [rejectedGoal])).toMatchObject([
            { goalMs: 7050, team: 'B', rejectedGoal },
        ])
    })

    test('one goal explains only one serve', () => {
        const goals = [goalFactory.build({ tMs: 7100 })]

        const restarts = findUnexplainedRestarts([...possessions, buildServe(30_000, 'A')], goals)

        expect(restarts.map(restart => restart.restartMs)).toEqual([30_000])
    })

    test('a rejected goal after which play went on is not the proposal', () => {
        const goals = [goalFactory.build({ tMs: 2000, team: 'B', state: 'rejected' })]
        const lastShot = possessionFactory.build({ startMs: 9000, endMs: 11_000 })
        const longRally = [...possessions.slice(0, 2), lastShot, possessions[2]]

        expect(findUnexplainedRestarts(longRally, goals)).toMatchObject([
            { goalMs: 11_200, team: 'A', rejectedGoal: null },
        ])
    })

    test('a goal whose serve was not seen does not explain the serve after the next rally', () => {
        const goals = [goalFactory.build({ tMs: 7100 })]
        const nextShot = possessionFactory.build({ startMs: 20_000, endMs: 22_000 })
        const twoRallies = [...possessions.slice(0, 2), nextShot, buildServe(30_000, 'B')]

        expect(findUnexplainedRestarts(twoRallies, goals)).toMatchObject([{ goalMs: 22_200 }])
    })

    test('a restart from the defense follows a dead ball, not a goal', () => {
        const restart = possessionFactory.build({
            startMs: 15_000,
            rod: 'defense',
            isRestart: true,
        })

        expect(findUnexplainedRestarts([...possessions.slice(0, 2), restart], [])).toEqual([])
    })

    test('the proposed goal explains its restart once it is added', () => {
        const adjacent = [buildServe(1000, 'A'), buildServe(3050, 'B')]
        const [{ goalMs }] = findUnexplainedRestarts(adjacent, [])

        expect(findUnexplainedRestarts(adjacent, [goalFactory.build({ tMs: goalMs })])).toEqual([])
    })
})

describe('findUnusualScoreReason', () => {
    const singles = gameSetFactory.build()

    test.each([
        [0, 0, 'noGoals'],
        [4, 4, 'draw'],
        [4, 2, 'tooLow'],
        [5, 0, null],
        [7, 8, null],
        [10, 9, null],
        [11, 13, null],
        [14, 9, 'tooHigh'],
    ])('%i–%i gives %s', (A, B, expected) => {
        expect(findUnusualScoreReason({ A, B }, singles)).toBe(expected)
    })

    test.each([
        [20, 17, null],
        [19, 17, 'tooLow'],
    ])('%i–%i in a relay of two legs gives %s', (A, B, expected) => {
        const relay = gameSetFactory.build({ format: 'relay', goalsPerLeg: 10 })
        relay.teams.A.segments.push(relay.teams.A.segments[0])

        expect(findUnusualScoreReason({ A, B }, relay)).toBe(expected)
    })
})
