import type { Goal, Side } from '@/types'

export interface GoalRun {
    team: Side
    length: number
}

export interface ScoreCourse {
    firstScorer: Side | null
    /** How often a team took the lead after the other had held it. */
    leadChangeCount: number
    /** The first of the longest runs of goals by one team. */
    longestRun: GoalRun | null
}

/** `goals` are in time order. */
export function summarizeScoreCourse(goals: readonly Pick<Goal, 'team'>[]): ScoreCourse {
    const score = { A: 0, B: 0 }
    let leader: Side | null = null
    let leadChangeCount = 0
    let runLength = 0
    let longestRun: GoalRun | null = null
    for (const [index, { team }] of goals.entries()) {
        score[team] += 1
        const isAhead = 2 * score[team] > score.A + score.B
        if (isAhead && leader !== team) {
            leadChangeCount += leader === null ? 0 : 1
            leader = team
        }
        runLength = goals[index - 1]?.team === team ? runLength + 1 : 1
        if (longestRun === null || runLength > longestRun.length) {
            longestRun = { team, length: runLength }
        }
    }
    return { firstScorer: goals[0]?.team ?? null, leadChangeCount, longestRun }
}
