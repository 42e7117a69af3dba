import { pairs } from 'd3-array'
import findLast from 'lodash/findLast'
import partition from 'lodash/partition'
import { MAX_DEAD_BALL_MS, splitRallies } from '@/statistics/events/rallySplitting'
import {
    type BySide,
    DEFAULT_GOALS_PER_LEG,
    type GameSet,
    type Goal,
    OPPOSING_SIDE,
    type Possession,
    type Side,
} from '@/types'

/** Sets are played to one of these, depending on the house or tournament rules. */
const WINNING_SCORES = [5, 7, 10]
/** A set that must be won by two goals can end above its winning score. */
const TIEBREAK_LEAD = 2
/** The usual time from a release to the goal line. */
const BALL_FLIGHT_MS = 200

export type ScoringRules = Pick<GameSet, 'format' | 'goalsPerLeg' | 'teams'>

export interface UnexplainedRestart {
    /** The id of the possession that serves. */
    id: string
    restartMs: number
    /** The time and team of the goal that would explain the restart. */
    goalMs: number
    team: Side
    /** The rejected candidate that ended the play before the restart. */
    rejectedGoal: Goal | null
}

export type UnusualScoreReason = 'noGoals' | 'draw' | 'tooLow' | 'tooHigh'

/**
 * Lists the serves from midfield that follow a rally with no confirmed or pending goal. The
 * conceding team serves, which gives the scoring team. Both arguments are in time order.
 */
export function findUnexplainedRestarts(
    possessions: readonly Possession[],
    goals: readonly Goal[],
): UnexplainedRestart[] {
    const [rejectedGoals, otherGoals] = partition(goals, goal => goal.state === 'rejected')
    const rallies = splitRallies(possessions, otherGoals)
    return pairs(rallies).flatMap(([rally, nextRally]) => {
        const serve = nextRally.possessions.at(0)
        const lastPossession = rally.possessions.at(-1)
        if (rally.goal || !lastPossession || serve?.rod !== 'midfield') return []

        // Confirming an earlier candidate would leave the play after it unexplained.
        const earliestMs = Math.max(rally.startMs, lastPossession.startMs - MAX_DEAD_BALL_MS)
        const restartMs = serve.startMs
        const rejectedGoal = findLast(
            rejectedGoals,
            ({ tMs }) => tMs > earliestMs && tMs < restartMs,
        )
        const arrivalMs = Math.min(lastPossession.endMs + BALL_FLIGHT_MS, restartMs - 1)
        return {
            id: serve.id,
            restartMs,
            goalMs: rejectedGoal?.tMs ?? arrivalMs,
            team: rejectedGoal?.team ?? OPPOSING_SIDE[serve.team],
            rejectedGoal: rejectedGoal ?? null,
        }
    })
}

/** The scores that end a set, in ascending order. A relay ends with its last leg. */
export function listWinningScores({ format, goalsPerLeg, teams }: ScoringRules): number[] {
    return format === 'relay'
        ? [teams.A.segments.length * (goalsPerLeg ?? DEFAULT_GOALS_PER_LEG)]
        : WINNING_SCORES
}

/** Returns why `score` is unlikely to be the result of one whole set, or null if it is likely. */
export function findUnusualScoreReason(
    score: BySide<number>,
    rules: ScoringRules,
): UnusualScoreReason | null {
    const winningScores = listWinningScores(rules)
    const highScore = Math.max(score.A, score.B)
    const lead = Math.abs(score.A - score.B)
    if (highScore === 0) return 'noGoals'
    if (lead === 0) return 'draw'
    if (highScore < Math.min(...winningScores)) return 'tooLow'
    if (highScore > Math.max(...winningScores) && lead !== TIEBREAK_LEAD) return 'tooHigh'
    return null
}
