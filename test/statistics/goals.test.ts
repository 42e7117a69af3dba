import {
    deriveSetStatistics,
    getConversion,
    getGoalSources,
    summarizeScoreCourse,
} from '@/statistics'
import type { Goal, SetRecord, Side } from '@/types'
import { goalFactory } from '../factories'
import { buildRecord, deriveSteps, type Step } from './buildRecord'

/** The possessions start at 0, 1.5, 3 and 4.5 s, and last 1 s each. */
const TWO_RALLIES: Step[] = [
    ['A', 'midfield', 'pass'],
    ['A', 'attack', 'shot'],
    ['B', 'goalie', 'clearance'],
    ['B', 'midfield', 'pass', { isRestart: true }],
]

function findSourceIds(...goals: Partial<Goal>[]): (string | null)[] {
    const record = {
        ...buildRecord(TWO_RALLIES),
        goals: goals.map(goal => goalFactory.build(goal)),
    }
    return deriveSetStatistics(record).goals.map(({ possession }) => possession?.id ?? null)
}

describe('the score', () => {
    const record: SetRecord = buildRecord([
        ['A', 'attack', 'shot', { goal: { state: 'confirmed' } }],
        ['A', 'attack', 'shot', { goal: { state: 'pending' } }],
        ['B', 'attack', 'shot', { goal: { state: 'rejected' } }],
    ])

    it('counts confirmed goals only', () => {
        expect(deriveSetStatistics(record).score).toEqual({ A: 1, B: 0 })
    })

    it('counts pending goals too when it is provisional', () => {
        const { score, counts } = deriveSetStatistics(record, { includePending: true })
        expect(score).toEqual({ A: 2, B: 0 })
        expect(getConversion(counts.A)).toEqual({ count: 2, total: 2 })
    })

    it('is all that a set without tracking has', () => {
        const set = { ...record.set, analysisVersion: null }
        expect(deriveSetStatistics({ ...record, set })).toMatchObject({
            isTracked: false,
            score: { A: 1, B: 0 },
            possessions: [],
        })
        expect(deriveSetStatistics({ ...record, set }).counts).toEqual({ A: {}, B: {} })
    })
})

describe('a manual goal', () => {
    it('attaches to the last possession of the scoring team', () => {
        expect(findSourceIds({ source: 'manual', tMs: 4200 })).toEqual(['possession-1'])
    })

    it('does not attach to an earlier rally', () => {
        expect(findSourceIds({ source: 'manual', tMs: 6000 })).toEqual([null])
    })

    it('does not attach to a possession that has a goal', () => {
        expect(
            findSourceIds(
                { tMs: 2600, possessionId: 'possession-1' },
                { source: 'manual', tMs: 2700 },
            ),
        ).toEqual(['possession-1', null])
    })
})

describe('the stored possession of a detected goal', () => {
    it('holds although its team had the ball again before the goal', () => {
        expect(findSourceIds({ tMs: 2600, possessionId: 'possession-0' })).toEqual(['possession-0'])
    })

    it('gives way when the team is edited', () => {
        expect(findSourceIds({ tMs: 4200, team: 'B', possessionId: 'possession-1' })).toEqual([
            'possession-2',
        ])
    })

    it('gives way when the goal is marked as an own goal', () => {
        expect(findSourceIds({ tMs: 4200, isOwnGoal: true, possessionId: 'possession-1' })).toEqual(
            ['possession-2'],
        )
    })

    it('gives way when the time is moved before it', () => {
        expect(findSourceIds({ tMs: 1200, possessionId: 'possession-1' })).toEqual(['possession-0'])
    })

    it('gives way when the time is moved long after it', () => {
        expect(findSourceIds({ tMs: 4200, possessionId: 'possession-0' })).toEqual(['possession-1'])
    })
})

it('an own goal counts in the score and in no conversion', () => {
    const { score, counts } = deriveSteps(
        ['A', 'attack', 'shot'],
        ['B', 'goalie', 'controlLoss', { goal: { team: 'A', isOwnGoal: true } }],
    )
    expect(score).toEqual({ A: 1, B: 0 })
    expect(getConversion(counts.A)).toEqual({ count: 0, total: 1 })
    expect(getGoalSources(counts.A).opposingOwnGoals).toBe(1)
})

it('an own goal is not charged to a possession after which the scoring team had the ball', () => {
    const { goals, counts } = deriveSteps(
        ['B', 'midfield', 'pass'],
        ['A', 'defense', 'clearance'],
        ['A', 'attack', 'shot', { goal: { isOwnGoal: true } }],
    )
    expect(goals[0].possession).toBeNull()
    expect(counts.B.midfield?.destinations).toEqual({ opposingDefense: 1 })
})

describe('the course of the score', () => {
    const summarize = (teams: string): ReturnType<typeof summarizeScoreCourse> =>
        summarizeScoreCourse([...teams].map(team => ({ team: team as Side })))

    it('has no lead change when a team only draws level', () => {
        expect(summarize('ABAB').leadChangeCount).toBe(0)
    })

    it('counts each time the other team goes ahead', () => {
        expect(summarize('ABBAA').leadChangeCount).toBe(2)
    })

    it('names the longest run', () => {
        expect(summarize('AABBBA').longestRun).toEqual({ team: 'B', length: 3 })
    })
})
