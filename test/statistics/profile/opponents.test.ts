import { listOpponentRows, type OpponentColumn, sortOpponentRows } from '@/statistics/profile'
import { buildAttacks, buildPlayerSets, buildSingles, GOAL_OF_B } from './buildPlayerSets'

const rows = listOpponentRows(
    buildPlayerSets(
        'ana',
        buildSingles(buildAttacks(1, 2), 'di'),
        buildSingles([GOAL_OF_B], 'ben'),
        buildSingles([...buildAttacks(1, 4), GOAL_OF_B], 'cy'),
        buildSingles(buildAttacks(2, 6), 'cy'),
    ),
)

it('sums the sets, goals and conversion against one opponent', () => {
    expect(rows.find(({ opponentId }) => opponentId === 'cy')).toMatchObject({
        setCount: 2,
        goals: { scored: 3, conceded: 1 },
        conversion: { count: 3, total: 10 },
    })
})

it.each<[OpponentColumn, boolean, string[]]>([
    ['name', false, ['ben', 'cy', 'di']],
    ['name', true, ['di', 'cy', 'ben']],
    ['sets', true, ['cy', 'ben', 'di']],
    ['goals', true, ['cy', 'di', 'ben']],
    ['conversion', true, ['di', 'cy', 'ben']],
    ['conversion', false, ['cy', 'di', 'ben']],
])('sorts by %s with isDescending=%s', (column, isDescending, expectedIds) => {
    const sorted = sortOpponentRows(rows, { column, isDescending }, id => id)

    expect(sorted.map(({ opponentId }) => opponentId)).toEqual(expectedIds)
})
