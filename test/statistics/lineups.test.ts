import {
    deriveSetStatistics,
    getConversion,
    getIntervalLineup,
    resolveLineupIntervals,
    resolveSegmentStarts,
} from '@/statistics'
import type { GameSet, Goal, Side, TeamSlot } from '@/types'
import { gameSetFactory, goalFactory } from '../factories'
import { buildRecord } from './buildRecord'

type Starts = (number | null)[]

function buildTeam(startsMs: Starts): TeamSlot {
    const segments = startsMs.map((startMs, index) => ({
        startMs,
        attackPlayerId: `attacker-${index}`,
        defensePlayerId: `defender-${index}`,
    }))
    return { color: 'red', segments }
}

function buildSet(format: GameSet['format'], startsOfA: Starts, startsOfB: Starts): GameSet {
    const teams = { A: buildTeam(startsOfA), B: buildTeam(startsOfB) }
    return { ...gameSetFactory.build(), format, teams, goalsPerLeg: format === 'relay' ? 2 : null }
}

/** One goal every 10 s. */
function buildGoals(teams: string): Goal[] {
    return [...teams].map((team, index) =>
        goalFactory.build({ team: team as Side, tMs: (index + 1) * 10_000 }),
    )
}

describe('doubles', () => {
    it('are divided at the switches of both teams', () => {
        const intervals = resolveLineupIntervals(
            buildSet('2v2', [null, 50_000], [null, 20_000]),
            [],
        )
        expect(intervals).toMatchObject([
            { startMs: 0, endMs: 20_000, segmentIndexes: { A: 0, B: 0 } },
            { startMs: 20_000, endMs: 50_000, segmentIndexes: { A: 0, B: 1 } },
            { startMs: 50_000, endMs: 300_000, segmentIndexes: { A: 1, B: 1 } },
        ])
    })

    it('give each ball to the player who held the rod at that time', () => {
        const record = buildRecord(
            [
                ['A', 'attack', 'shot', { goal: {} }],
                ['A', 'attack', 'shot'],
            ],
            buildSet('2v2', [null, 1400], [null]),
        )
        const conversions = deriveSetStatistics(record).intervals.map(interval => [
            getIntervalLineup(record.set, interval, 'A').attackPlayerId,
            getConversion(interval.counts.A.attack),
        ])
        expect(conversions).toEqual([
            ['attacker-0', { count: 1, total: 1 }],
            ['attacker-1', { count: 0, total: 1 }],
        ])
    })

    it('ignore a switch after the end of the set', () => {
        expect(resolveLineupIntervals(buildSet('2v2', [null, 400_000], [null]), [])).toHaveLength(1)
    })
})

describe('a relay leg', () => {
    const relay = buildSet('relay', [null, null, null], [null, null, null])

    it('ends with the goal that takes either team to its multiple', () => {
        const intervals = resolveLineupIntervals(relay, buildGoals('ABABBBAA'))
        expect(intervals.map(({ score }) => score)).toEqual([
            { A: 2, B: 1 },
            { A: 0, B: 3 },
            { A: 2, B: 0 },
        ])
    })

    it('has no start until it is reached', () => {
        expect(resolveSegmentStarts(relay, buildGoals('AAB'), 'A')).toEqual([0, 20_001, null])
    })

    it('starts later when a goal is rejected', () => {
        const [first, ...others] = buildGoals('AAA')
        const goals = [{ ...first, state: 'rejected' as const }, ...others]
        expect(resolveSegmentStarts(relay, goals, 'A')[1]).toBe(30_001)
    })

    it('starts for both teams at a time that overrides the score', () => {
        const set = buildSet('relay', [null, 5000], [null, null])
        expect(resolveSegmentStarts(set, buildGoals('AA'), 'B')).toEqual([0, 5000])
    })

    it('never starts before the leg before it', () => {
        const set = buildSet('relay', [null, 90_000, null], [null, 90_000, null])
        expect(resolveSegmentStarts(set, buildGoals('AAAA'), 'A')).toEqual([0, 90_000, 90_000])
    })
})
