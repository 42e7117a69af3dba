import { computeMatchResult, type MatchSet } from '@/statistics'
import { buildTeams } from '../../factories'

function buildSet(teamA: string[], teamB: string[], scoreA: number, scoreB: number): MatchSet {
    return { status: 'done', teams: buildTeams(teamA, teamB), score: { A: scoreA, B: scoreB } }
}

const listSetsWon = (sets: MatchSet[]) => computeMatchResult(sets)?.teams.map(team => team.setsWon)

const sweepWithSideChanges = [
    buildSet(['ana'], ['ben'], 5, 3),
    buildSet(['ben'], ['ana'], 1, 5),
    buildSet(['ana'], ['ben'], 5, 4),
]

test('a match without sets has no result', () => {
    expect(computeMatchResult([])).toBeNull()
})

test('a change of sides does not turn 3–0 into 2–1', () => {
    expect(listSetsWon(sweepWithSideChanges)).toEqual([3, 0])
})

test('goals follow the teams across a change of sides', () => {
    const result = computeMatchResult(sweepWithSideChanges)
    expect(result?.teams.map(team => team.goalCount)).toEqual([15, 8])
})

test('a drawn set is won by neither team', () => {
    expect(listSetsWon([buildSet(['ana'], ['ben'], 4, 4)])).toEqual([0, 0])
})

test('an unreviewed set is pending and adds nothing', () => {
    const result = computeMatchResult([{ ...buildSet(['ana'], ['ben'], 5, 0), status: 'review' }])
    expect(result).toMatchObject({
        pendingSetCount: 1,
        teams: [{ setsWon: 0, goalCount: 0 }, { setsWon: 0 }],
    })
})

test('a team with a substitute is still the same team', () => {
    const sets = [
        buildSet(['ana', 'cleo'], ['ben', 'dan'], 5, 3),
        buildSet(['ben', 'dan'], ['eva', 'ana'], 2, 5),
    ]
    expect(computeMatchResult(sets)?.teams[0]).toMatchObject({
        playerIds: ['ana', 'cleo', 'eva'],
        setsWon: 2,
    })
})

test('a player who plays for both teams is reported', () => {
    const sets = [
        buildSet(['ana', 'cleo'], ['ben', 'dan'], 5, 3),
        buildSet(['ana', 'ben'], ['cleo', 'dan'], 5, 3),
    ]
    expect(computeMatchResult(sets)?.hasMixedTeams).toBe(true)
})
