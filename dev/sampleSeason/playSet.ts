import { ANALYSIS_VERSION } from '@/analysis'
import { countScore } from '@/statistics'
import {
    type BySide,
    DEFAULT_GOALS_PER_LEG,
    type GameSet,
    type Goal,
    type LineupSegment,
    OPPOSING_SIDE,
    type Possession,
    type Rod,
    type SetFormat,
    type SetRecord,
    type Side,
    type TrackingCoverage,
} from '@/types'
import { playRally } from './playRally'
import type { Random } from './random'
import type { PlayingStyle, SamplePlayer } from './samplePlayers'

const WINNING_SCORE = 5
const SERVE_DELAY_MS = 6000
const SWITCH_PROBABILITY = 0.12

/** The attacker, and the defender if that is another player. */
export type SampleLineup = SamplePlayer[]

export interface SetPlan {
    format: SetFormat
    /** One lineup for each team, or in a relay one a leg. */
    lineups: BySide<SampleLineup[]>
    competitionId: string | null
    recordedAt: number
}

function buildSegment([attacker, defender = attacker]: SampleLineup): LineupSegment {
    return { startMs: null, attackPlayerId: attacker.id, defensePlayerId: defender.id }
}

function drawCoverage(random: Random): TrackingCoverage {
    const overall = Math.round(random.drawBetween(86, 97)) / 100
    const rods = { goalie: overall, defense: overall, midfield: overall, attack: overall }
    return { overall, rods: { A: rods, B: rods } }
}

function buildSet(random: Random, { lineups, ...fields }: SetPlan): GameSet {
    return {
        ...fields,
        id: random.drawId(),
        cameraPosition: 'overhead',
        goalsPerLeg: fields.format === 'relay' ? DEFAULT_GOALS_PER_LEG : null,
        teams: {
            A: { color: 'red', segments: lineups.A.map(buildSegment) },
            B: { color: 'blue', segments: lineups.B.map(buildSegment) },
        },
        status: 'done',
        recordingId: null,
        startMs: 0,
        endMs: 0,
        corners: null,
        calibrationMs: 0,
        ballHint: null,
        failureReason: null,
        score: { A: 0, B: 0 },
        analysisVersion: ANALYSIS_VERSION,
        coverage: drawCoverage(random),
        breaks: [],
    }
}

/** Plays a done set. In doubles, the team that conceded sometimes switches positions. */
export function playSet(random: Random, plan: SetPlan): SetRecord {
    const set = buildSet(random, plan)
    const goalsPerLeg = set.goalsPerLeg ?? WINNING_SCORE
    const possessions: Possession[] = []
    const goals: Goal[] = []
    let servingTeam: Side = random.drawBoolean(0.5) ? 'A' : 'B'
    let startMs = SERVE_DELAY_MS

    plan.lineups.A.forEach((_, legIndex) => {
        const lineups = { A: plan.lineups.A[legIndex], B: plan.lineups.B[legIndex] }
        const getStyle = (team: Side, rod: Rod): PlayingStyle => {
            const [attacker, defender = attacker] = lineups[team]
            return (rod === 'attack' || rod === 'midfield' ? attacker : defender).style
        }
        while (Math.max(set.score.A, set.score.B) < (legIndex + 1) * goalsPerLeg) {
            if (
                set.format === '2v2' &&
                goals.length > 0 &&
                random.drawBoolean(SWITCH_PROBABILITY)
            ) {
                lineups[servingTeam] = [...lineups[servingTeam]].reverse()
                const segment = { ...buildSegment(lineups[servingTeam]), startMs: startMs - 1000 }
                set.teams[servingTeam].segments.push(segment)
            }
            const rally = playRally(random, { servingTeam, startMs, getStyle })
            possessions.push(...rally.possessions)
            goals.push(rally.goal)
            set.score = countScore(goals)
            servingTeam = OPPOSING_SIDE[rally.goal.team]
            startMs = rally.goal.tMs + SERVE_DELAY_MS
        }
    })
    return { set: { ...set, endMs: startMs }, possessions, goals }
}

/** Returns the set as if its goals had been entered without tracking. */
export function removeTracking({ set, goals }: SetRecord): SetRecord {
    return {
        set: { ...set, analysisVersion: null, coverage: null },
        possessions: [],
        goals: goals.map(goal => ({
            ...goal,
            source: 'manual',
            confidence: null,
            possessionId: null,
        })),
    }
}
