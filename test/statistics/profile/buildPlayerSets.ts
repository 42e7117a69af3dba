import { deriveSetStatistics, encodeInterval } from '@/statistics'
import { createPlayerSet, type PlayerSet } from '@/statistics/profile'
import type { GameSet, LineupSegment, SetRecord, Side } from '@/types'
import { buildTeams } from '../../factories'
import { buildRecord, repeatSteps, type Step } from '../buildRecord'

export const GOAL_OF_A: Step = ['A', 'attack', 'shot', { goal: {} }]
export const GOAL_OF_B: Step = ['B', 'attack', 'shot', { goal: {} }]

/** Team `side` converts `goalCount` of `ballCount` attack possessions. */
export function buildAttacks(goalCount: number, ballCount: number, side: Side = 'A'): Step[] {
    return [
        ...repeatSteps(ballCount - goalCount, [side, 'attack', 'shot']),
        ...repeatSteps(goalCount, [side, 'attack', 'shot', { goal: {} }]),
    ]
}

/** Ana on side A against `opponentId`. */
export function buildSingles(
    steps: Step[],
    opponentId = 'ben',
    set: Partial<GameSet> = {},
): SetRecord {
    return buildRecord(steps, { teams: buildTeams(['ana'], [opponentId]), ...set })
}

/** Ana attacks and Cy defends on side A; Ben attacks and Di defends on side B. */
export function buildDoubles(steps: Step[], set: Partial<GameSet> = {}): SetRecord {
    const teams = buildTeams(['ana', 'cy'], ['ben', 'di'])
    return buildRecord(steps, { format: '2v2', teams, ...set })
}

/** Each leg is singles, and ends at a multiple of two goals. */
export function buildRelay(
    steps: Step[],
    playerIdsOfA: string[],
    playerIdsOfB: string[],
): SetRecord {
    const createLeg = (id: string): LineupSegment => ({
        startMs: null,
        attackPlayerId: id,
        defensePlayerId: id,
    })
    return buildRecord(steps, {
        format: 'relay',
        goalsPerLeg: 2,
        teams: {
            A: { color: 'red', segments: playerIdsOfA.map(createLeg) },
            B: { color: 'blue', segments: playerIdsOfB.map(createLeg) },
        },
    })
}

/** `playerId` must be in a lineup of every record. */
export function buildPlayerSets(playerId: string, ...records: SetRecord[]): PlayerSet[] {
    return records.map(record => {
        const { score, intervals } = deriveSetStatistics(record)
        return createPlayerSet(
            { ...record.set, score, intervals: intervals.map(encodeInterval) },
            playerId,
        )
    })
}
