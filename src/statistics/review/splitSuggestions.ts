import { type BySide, type Goal, OPPOSING_SIDE, type SetRecord, type TimeRange } from '@/types'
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

/** The intervals in which the rods stood still, and those from a last release to the next serve. */
function listPauses({ set, possessions }: SetRecord): TimeRange[] {
    const pauses = [...set.breaks]
    possessions.forEach(({ isRestart, startMs }, index) => {
        if (isRestart && index > 0)
            pauses.push({ startMs: possessions[index - 1].endMs, endMs: startMs })
    })
    return pauses
}

/** The middle and the length of the longest pause between two goals. */
function findLongestPause(
    pauses: readonly TimeRange[],
    goal: Goal,
    nextGoal: Goal,
): Pick<SplitSuggestion, 'tMs' | 'pauseMs'> {
    let longest = { tMs: Math.round((goal.tMs + nextGoal.tMs) / 2), pauseMs: 0 }
    for (const pause of pauses) {
        const startMs = Math.max(pause.startMs, goal.tMs)
        const endMs = Math.min(pause.endMs, nextGoal.tMs)
        if (endMs - startMs > longest.pauseMs) {
            longest = { tMs: Math.round((startMs + endMs) / 2), pauseMs: endMs - startMs }
        }
    }
    return longest
}

/** Lists, in time order, the points between two goals at which one set may end and another begin. */
export function findSplitSuggestions(record: SetRecord): SplitSuggestion[] {
    const goals = record.goals.filter(goal => goal.state !== 'rejected')
    const winningScores = listWinningScores(record.set)
    const pauses = listPauses(record)
    const score = { A: 0, B: 0 }
    return goals.slice(0, -1).flatMap((goal, index): SplitSuggestion[] => {
        score[goal.team] += 1
        const pause = findLongestPause(pauses, goal, goals[index + 1])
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
