import { sum } from 'd3-array'
import * as fc from 'fast-check'
import {
    deriveSetStatistics,
    getClearances,
    getGoalSources,
    getRodStats,
    isBackRod,
    poolCounts,
    type SetStatistics,
    summarizeMidfield,
} from '@/statistics'
import type { Goal, Point, SetRecord, Side } from '@/types'
import { GOAL_STATES, OPPOSING_SIDE, RELEASE_TYPES, RODS, SIDES } from '@/types'
import { goalFactory } from '../factories'
import { buildRecord, type Step } from './buildRecord'

const PARAMETERS = { seed: 5, numRuns: 60 }

// Multiples of 1/128 stay exact when the table is turned, and x differs between the two points.
const coordinate = fc.integer({ min: 0, max: 63 }).map(step => step / 64)
const fromPoint = fc.record({ x: coordinate, y: coordinate })
const toPoint = fromPoint.map(({ x, y }) => ({ x: x + 1 / 128, y }))

const goalEdit = fc.record(
    {
        state: fc.constantFrom(...GOAL_STATES),
        team: fc.constantFrom(...SIDES),
        isOwnGoal: fc.boolean(),
    },
    { requiredKeys: [] },
)

const step: fc.Arbitrary<Step> = fc.tuple(
    fc.constantFrom(...SIDES),
    fc.constantFrom(...RODS),
    fc.constantFrom(...RELEASE_TYPES),
    fc.record({
        waitMs: fc.integer({ min: 150, max: 9000 }),
        isRestart: fc.constantFrom(undefined, undefined, undefined, true, false),
        from: fromPoint,
        to: toPoint,
        goal: fc.oneof(
            { weight: 4, arbitrary: fc.constant(undefined) },
            { weight: 1, arbitrary: goalEdit },
        ),
    }),
)

const manualGoal = fc
    .tuple(goalEdit, fc.integer({ min: 0, max: 40 }))
    .map(([edit, second]) => goalFactory.build({ ...edit, source: 'manual', tMs: second * 5000 }))

const setRecord: fc.Arbitrary<SetRecord> = fc
    .tuple(fc.array(step, { maxLength: 40, size: 'max' }), fc.array(manualGoal, { maxLength: 4 }))
    .map(([steps, manualGoals]) => {
        const record = buildRecord(steps)
        return { ...record, goals: [...record.goals, ...manualGoals] }
    })

function expectForEachSide(check: (statistics: SetStatistics, side: Side) => void): void {
    fc.assert(
        fc.property(setRecord, fc.boolean(), (record, includePending) => {
            const statistics = deriveSetStatistics(record, { includePending })
            SIDES.forEach(side => check(statistics, side))
        }),
        PARAMETERS,
    )
}

function turnTable({ set, possessions, goals }: SetRecord): SetRecord {
    const turnPoint = ({ x, y }: Point): Point => ({ x: 1 - x, y: 1 - y })
    return {
        set,
        goals: goals.map(goal => ({ ...goal, team: OPPOSING_SIDE[goal.team] })),
        possessions: possessions.map(possession => ({
            ...possession,
            team: OPPOSING_SIDE[possession.team],
            startPosition: turnPoint(possession.startPosition),
            releasePosition: turnPoint(possession.releasePosition),
            endPosition: turnPoint(possession.endPosition),
            releaseVelocityMps: {
                x: -possession.releaseVelocityMps.x,
                y: -possession.releaseVelocityMps.y,
            },
        })),
    }
}

it('the clearance bars sum to the number of clearances played', () => {
    expectForEachSide(({ possessions, counts }, side) => {
        const played = possessions.filter(
            ({ team, rod, releaseType, releaseVelocityMps, targetRod, outcome }, index) =>
                team === side &&
                isBackRod(rod) &&
                ['clearance', 'shot'].includes(releaseType) &&
                releaseVelocityMps.x > 0 === (side === 'A') &&
                outcome !== 'goal' &&
                targetRod !== null &&
                !(possessions[index + 1].team === side && isBackRod(targetRod)),
        )
        const { toMidfield, toAttack, intercepted, total } = getClearances(counts[side])
        expect([toMidfield + toAttack + intercepted, total]).toEqual([played.length, played.length])
    })
})

it('goals by rod, own goals and unattributed goals sum to the score', () => {
    expectForEachSide(({ counts, score }, side) => {
        expect(sum(Object.values(getGoalSources(counts[side])))).toBe(score[side])
    })
})

it('the midfield funnel never widens', () => {
    expectForEachSide(({ counts }, side) => {
        const { possessions, passSuccess, goalsAfterPass } = summarizeMidfield(counts[side])
        const stages = [possessions, passSuccess.total, passSuccess.count, goalsAfterPass]
        expect(stages).toEqual([...stages].sort((left, right) => right - left))
    })
})

it('counts survive JSON unchanged', () => {
    expectForEachSide(({ counts }, side) => {
        expect(JSON.parse(JSON.stringify(counts[side]))).toStrictEqual(counts[side])
    })
})

it('turning the table by 180° swaps the statistics of the teams', () => {
    fc.assert(
        fc.property(setRecord, record => {
            const { score, counts } = deriveSetStatistics(record)
            const turned = deriveSetStatistics(turnTable(record))
            expect(turned.score).toEqual({ A: score.B, B: score.A })
            expect(turned.counts).toEqual({ A: counts.B, B: counts.A })
        }),
        PARAMETERS,
    )
})

it('the order of decisions does not matter', () => {
    const recordWithOrder = setRecord.chain(record =>
        fc.tuple(
            fc.constant(record),
            fc.shuffledSubarray(record.goals, { minLength: record.goals.length }),
        ),
    )
    fc.assert(
        fc.property(recordWithOrder, ([record, decisions]) => {
            let goals = record.goals.map((goal): Goal => ({ ...goal, state: 'pending' }))
            for (const decision of decisions) {
                for (const state of ['confirmed', 'rejected', decision.state] as const) {
                    goals = [
                        ...goals.filter(({ id }) => id !== decision.id),
                        { ...decision, state },
                    ]
                    deriveSetStatistics({ ...record, goals })
                }
            }
            expect(deriveSetStatistics({ ...record, goals })).toEqual(deriveSetStatistics(record))
        }),
        PARAMETERS,
    )
})

it('a lineup change leaves the totals of the team unchanged', () => {
    fc.assert(
        fc.property(setRecord, fc.integer({ min: 1, max: 200_000 }), (record, startMs) => {
            const { A, B } = record.set.teams
            const segments = [...A.segments, { ...A.segments[0], startMs }]
            const set = { ...record.set, teams: { A: { ...A, segments }, B } }
            expect(deriveSetStatistics({ ...record, set }).counts).toEqual(
                deriveSetStatistics(record).counts,
            )
        }),
        PARAMETERS,
    )
})

it('pooling adds counts and leaves its arguments unchanged', () => {
    expectForEachSide(({ counts, rodStats }, side) => {
        const pooled = getRodStats(poolCounts([counts[side], counts[side]]))
        expect(pooled.midfieldPassAttempts).toBe(2 * rodStats[side].midfieldPassAttempts)
        expect(getRodStats(counts[side])).toEqual(rodStats[side])
    })
})
