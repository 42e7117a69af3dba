import { computeMatchResult, computeStandings, type MatchResult } from '@/statistics'
import type { SetStatus } from '@/types'
import { buildTeams } from '../../factories'

function playMatch(
    teamA: string[],
    teamB: string[],
    [scoreA, scoreB]: number[],
    status: SetStatus = 'done',
): MatchResult {
    const set = { status, teams: buildTeams(teamA, teamB), score: { A: scoreA, B: scoreB } }
    return computeMatchResult([set]) as MatchResult
}

test('partners are one team in either order of roles', () => {
    const standings = computeStandings([
        playMatch(['ana', 'cleo'], ['ben', 'dan'], [5, 3]),
        playMatch(['ben', 'dan'], ['cleo', 'ana'], [1, 5]),
    ])
    expect(standings[0]).toMatchObject({ matchesWon: 2, goalsFor: 10, goalsAgainst: 4 })
})

test('goal difference ranks teams with equal wins and sets', () => {
    const standings = computeStandings([
        playMatch(['ana'], ['ben'], [5, 4]),
        playMatch(['cleo'], ['dan'], [5, 0]),
    ])
    expect(standings.map(({ playerIds }) => playerIds[0])).toEqual(['cleo', 'ana', 'ben', 'dan'])
})

test('a match with a pending set is not a draw', () => {
    const [standing] = computeStandings([playMatch(['ana'], ['ben'], [0, 0], 'review')])
    expect(standing.matchesDrawn).toBe(0)
})
