import { getConversion, getTotal, summarizeTempo } from '@/statistics'
import { buildProfile, filterSets, type Profile } from '@/statistics/profile'
import type { SetRecord } from '@/types'
import { setSwitchTimes } from '@/utils/setupEditing'
import { buildTeams } from '../../factories'
import {
    buildAttacks,
    buildDoubles,
    buildPlayerSets,
    buildRelay,
    buildSingles,
    GOAL_OF_A,
    GOAL_OF_B,
} from './buildPlayerSets'

function getProfile(playerId: string, ...records: SetRecord[]): Profile {
    return buildProfile(buildPlayerSets(playerId, ...records))
}

describe('totals', () => {
    it('pools counts instead of averaging the rates of the sets', () => {
        const sets = [buildSingles(buildAttacks(1, 1)), buildSingles(buildAttacks(1, 9))]

        expect(getConversion(getProfile('ana', ...sets).counts)).toEqual({ count: 2, total: 10 })
    })

    it('follows a player to the other side of the table', () => {
        const onSideB = buildSingles([GOAL_OF_B, GOAL_OF_B, GOAL_OF_A], 'ben', {
            teams: buildTeams(['ben'], ['ana']),
        })

        const { totals } = getProfile('ana', buildSingles([GOAL_OF_A]), onSideB)

        expect(totals).toMatchObject({ won: 2, lost: 0, goals: { scored: 3, conceded: 1 } })
    })

    it('counts a level score as a draw', () => {
        const { totals } = getProfile('ana', buildSingles([GOAL_OF_A, GOAL_OF_B]))

        expect(totals).toMatchObject({ won: 0, lost: 0, drawn: 1 })
    })

    it('finds a readable tempo in sets that each have too few samples', () => {
        const sets = [buildSingles(buildAttacks(2, 4)), buildSingles(buildAttacks(2, 4))]

        const { counts } = getProfile('ana', ...sets)

        expect(summarizeTempo(counts, 'attackShots').state).toBe('readable')
    })

    it('counts an untracked set for results only', () => {
        const untracked = buildSingles([GOAL_OF_A], 'ben', { analysisVersion: null })

        const { totals, counts } = getProfile('ana', untracked)

        expect(totals).toMatchObject({ won: 1, goals: { scored: 1, conceded: 0 } })
        expect(counts).toEqual({})
    })
})

describe('doubles', () => {
    const record = buildDoubles([GOAL_OF_A, GOAL_OF_B, GOAL_OF_A, GOAL_OF_A])

    it('counts a set once, although it is in two opponent rows', () => {
        const { totals, opponents } = getProfile('ana', record)

        expect(opponents.map(({ setCount }) => setCount)).toEqual([1, 1])
        expect(totals).toMatchObject({ setCount: 1, goals: { scored: 3, conceded: 1 } })
    })

    it.each([
        ['ana', ['midfield', 'attack']],
        ['cy', ['goalie', 'defense']],
    ])('gives %s only the rods %j', (playerId, rods) => {
        expect(Object.keys(getProfile(playerId, record).counts)).toEqual(rods)
    })

    it('gives the attack rod to the partner after a switch', () => {
        const { teams } = setSwitchTimes(record.set, 'A', [record.goals[0].tMs + 1])
        const switched = { ...record, set: { ...record.set, teams } }

        const goalCounts = ['ana', 'cy'].map(id =>
            getTotal(getProfile(id, switched).counts, 'attack', 'goals'),
        )

        expect(goalCounts).toEqual([1, 2])
    })

    it('counts a set with a switch once in an opponent row', () => {
        const { teams } = setSwitchTimes(record.set, 'B', [record.goals[0].tMs + 1])

        const { opponents } = getProfile('ana', { ...record, set: { ...record.set, teams } })

        expect(opponents[0]).toMatchObject({ setCount: 1, goals: { scored: 3, conceded: 1 } })
    })
})

describe('relay', () => {
    // The first leg ends 2–1. The set ends at 2–3, in the second leg.
    const steps = [GOAL_OF_A, GOAL_OF_B, GOAL_OF_A, ...buildAttacks(2, 5, 'B')]
    const record = buildRelay(steps, ['ana', 'cy', 'eve'], ['ben', 'di', 'fay'])

    it('gives the rod statistics of a leg to its player', () => {
        const rates = ['ben', 'di'].map(id => getConversion(getProfile(id, record).counts))

        expect(rates).toEqual([
            { count: 1, total: 1 },
            { count: 2, total: 5 },
        ])
    })

    it("counts the team's result and the goals of the player's own leg", () => {
        const { totals } = getProfile('ana', record)

        expect(totals).toMatchObject({ lost: 1, goals: { scored: 2, conceded: 1 } })
    })

    it('lists only the opponents who were at the table in the same leg', () => {
        const { opponents } = getProfile('cy', record)

        expect(opponents).toMatchObject([{ opponentId: 'di', goals: { scored: 0, conceded: 2 } }])
    })

    it('gives only the result to a player whose leg was not reached', () => {
        expect(getProfile('eve', record)).toMatchObject({ totals: { lost: 1 }, opponents: [] })
    })
})

describe('filterSets', () => {
    it('keeps the sets of one format', () => {
        const sets = buildPlayerSets('ana', buildSingles([]), buildDoubles([]))

        expect(filterSets(sets, { format: '2v2', dayCount: null })).toEqual([sets[1]])
    })

    it('counts a period in calendar days, including today', () => {
        const firstDayAt = new Date(2027, 0, 5).getTime()
        const sets = buildPlayerSets(
            'ana',
            ...[firstDayAt - 1, firstDayAt].map(recordedAt =>
                buildSingles([], 'ben', { recordedAt }),
            ),
        )

        const nowMs = new Date(2027, 0, 11, 20).getTime()

        expect(filterSets(sets, { format: null, dayCount: 7 }, nowMs)).toEqual([sets[1]])
    })
})
