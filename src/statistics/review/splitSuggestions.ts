import { OPPOSING_SIDE, type BySide, type Goal, type SetRecord } from '@/types'
import { listWinningScores } from './scoreCheck'

/** Fetching the ball and serving takes less; changing sides or a rest between sets takes more. */
const MIN_LONG_BREAK_MS = 20_000
/** After a winning score, a shorter pause is enough evidence. */
const MIN_PAUSE_AFTER_WIN_MS = 10_000
/** A whole further set has at least this many goals. */
const MIN_GOALS_PER_SET = 5

export interface SplitSuggestion {
    tMs: number
    reason: 'longBreak' | 'winningScore'
    /** The provisional score before `tMs`. */
    score: BySide<number>
    /** The time without play around `tMs`. */
    pauseMs: number
}

/** The time without play after `goal`: up to the next serve, or else the longest break. */
function findPause(
    { set, possessions }: SetRecord,
    goal: Goal,
    nextGoal: Goal,
): Pick<SplitSuggestion, 'tMs' | 'pauseMs'> {
    const isBetweenGoals = (tMs: number): boolean => tMs > goal.tMs && tMs <= nextGoal.tMs
    const serve = possessions.find(({ isRestart, startMs }) => isRestart && isBetweenGoals(startMs))
    const pauses = set.breaks
        .filter(({ endMs }) => isBetweenGoals(endMs))
        .map(({ startMs, endMs }) => ({ startMs: Math.max(startMs, goal.tMs), endMs }))
    if (serve) pauses.push({ startMs: goal.tMs, endMs: serve.startMs })
    return pauses.reduce(
        (longest, { startMs, endMs }) =>
            endMs - startMs > longest.pauseMs
                ? { tMs: Math.round((startMs + endMs) / 2), pauseMs: endMs - startMs }
                : longest,
        { tMs: Math.round((goal.tMs + nextGoal.tMs) / 2), pauseMs: 0 },
    )
}

/** Lists, in time order, the points between two goals at which one set may end and another begin. */
export function findSplitSuggestions(record: SetRecord): SplitSuggestion[] {
    const goals = record.goals.filter(goal => goal.state !== 'rejected')
    const winningScores = listWinningScores(record.set)
    const score = { A: 0, B: 0 }
    return goals.slice(0, -1).flatMap((goal, index): SplitSuggestion[] => {
        score[goal.team] += 1
        const pause = findPause(record, goal, goals[index + 1])
        const isWin =
            winningScores.includes(score[goal.team]) &&
            score[goal.team] > score[OPPOSING_SIDE[goal.team]]
        const laterGoalCount = goals.length - index - 1
        if (
            isWin &&
            (pause.pauseMs >= MIN_PAUSE_AFTER_WIN_MS || laterGoalCount >= MIN_GOALS_PER_SET)
        ) {
            return [{ ...pause, reason: 'winningScore', score: { ...score } }]
        }
        // A relay has a long break at each change of legs.
        if (pause.pauseMs >= MIN_LONG_BREAK_MS && record.set.format !== 'relay') {
            return [{ ...pause, reason: 'longBreak', score: { ...score } }]
        }
        return []
    })
}
