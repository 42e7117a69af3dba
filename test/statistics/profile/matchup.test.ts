import { getConversion } from '@/statistics'
import { buildMatchup } from '@/statistics/profile'
import {
    buildAttacks,
    buildPlayerSets,
    buildRelay,
    buildSingles,
    GOAL_OF_A,
    GOAL_OF_B,
} from './buildPlayerSets'

it('takes the usual level from the other opponents only', () => {
    const sets = buildPlayerSets(
        'ana',
        buildSingles(buildAttacks(2, 20), 'ben'),
        buildSingles(buildAttacks(10, 20), 'cy'),
    )

    expect(buildMatchup(sets, 'ben').levels[0]).toEqual({
        name: 'conversion',
        rate: { count: 2, total: 20 },
        usualRate: { count: 10, total: 20 },
        change: { points: -40, direction: 'down' },
    })
})

it('gives the two players mirrored totals', () => {
    const record = buildSingles([GOAL_OF_A, GOAL_OF_B, GOAL_OF_A])

    const totals = [
        buildMatchup(buildPlayerSets('ana', record), 'ben').totals,
        buildMatchup(buildPlayerSets('ben', record), 'ana').totals,
    ]

    expect(totals).toMatchObject([
        { won: 1, goals: { scored: 2, conceded: 1 } },
        { lost: 1, goals: { scored: 1, conceded: 2 } },
    ])
})

it('counts only the relay legs in which the two met', () => {
    const steps = [...buildAttacks(2, 3), ...buildAttacks(2, 7)]
    const sets = buildPlayerSets('ana', buildRelay(steps, ['ana', 'ana'], ['ben', 'di']))

    expect(getConversion(buildMatchup(sets, 'di').counts)).toEqual({ count: 2, total: 7 })
})
