import type { BySide, GameSet, Goal, Lineup, Side, TimeRange } from '@/types'
import { DEFAULT_GOALS_PER_LEG, OPPOSING_SIDE } from '@/types'
import { type DerivationOptions, isCountedGoal, sortGoals } from './events/goalSelection'

export type LineupSchedule = Pick<GameSet, 'format' | 'goalsPerLeg' | 'teams' | 'startMs' | 'endMs'>

/** A part of a set in which neither team's lineup changes. It includes `startMs` but not `endMs`. */
export interface LineupInterval extends TimeRange {
    /** Indexes into each team's `segments`; in a relay, the leg. */
    segmentIndexes: BySide<number>
    /** The goals scored within the interval. */
    score: BySide<number>
}

function selectGoals(goals: readonly Goal[], options: DerivationOptions): Goal[] {
    return sortGoals(goals.filter(goal => isCountedGoal(goal, options)))
}

/** Index 0 is the second leg. A leg starts 1 ms after the goal that closes the one before. */
function getLegStartsFromScore(sortedGoals: readonly Goal[], goalsPerLeg: number): number[] {
    const score = { A: 0, B: 0 }
    const startsMs: number[] = []
    for (const goal of sortedGoals) {
        score[goal.team] += 1
        if (score[goal.team] === (startsMs.length + 1) * goalsPerLeg) {
            startsMs.push(goal.tMs + 1)
        }
    }
    return startsMs
}

/**
 * The start of each of a team's segments, in ascending order, or null for a relay leg that was not
 * reached. An override of a leg's start on either team holds for both.
 */
export function resolveSegmentStarts(
    set: LineupSchedule,
    goals: readonly Goal[],
    side: Side,
    options: DerivationOptions = {},
): (number | null)[] {
    const isRelay = set.format === 'relay'
    const opposingSegments = isRelay ? set.teams[OPPOSING_SIDE[side]].segments : []
    const legStartsMs = isRelay
        ? getLegStartsFromScore(
              selectGoals(goals, options),
              set.goalsPerLeg ?? DEFAULT_GOALS_PER_LEG,
          )
        : []
    let latestStartMs = set.startMs
    return set.teams[side].segments.map((segment, index) => {
        if (index === 0) {
            return set.startMs
        }
        const startMs: number | undefined =
            segment.startMs ?? opposingSegments[index]?.startMs ?? legStartsMs[index - 1]
        if (startMs === undefined) {
            return null
        }
        latestStartMs = Math.max(latestStartMs, startMs)
        return latestStartMs
    })
}

function findSegmentIndex(startsMs: readonly (number | null)[], tMs: number): number {
    return startsMs.reduce<number>(
        (found, startMs, index) => (startMs !== null && startMs <= tMs ? index : found),
        0,
    )
}

/** The first and last interval also take the times outside the set. */
export function findIntervalIndex(intervals: readonly TimeRange[], tMs: number): number {
    let index = intervals.length - 1
    while (index > 0 && intervals[index].startMs > tMs) {
        index -= 1
    }
    return index
}

/** Divides the set at every lineup change of either team. The result has at least one interval. */
export function resolveLineupIntervals(
    set: LineupSchedule,
    goals: readonly Goal[],
    options: DerivationOptions = {},
): LineupInterval[] {
    const startsOfA = resolveSegmentStarts(set, goals, 'A', options)
    const startsOfB = resolveSegmentStarts(set, goals, 'B', options)
    const changesMs = [...startsOfA, ...startsOfB].filter(
        (startMs): startMs is number => startMs !== null && startMs < set.endMs,
    )
    const boundariesMs = [...new Set([set.startMs, ...changesMs])].sort((a, b) => a - b)
    const intervals = boundariesMs.map((startMs, index) => ({
        startMs,
        endMs: boundariesMs[index + 1] ?? set.endMs,
        segmentIndexes: {
            A: findSegmentIndex(startsOfA, startMs),
            B: findSegmentIndex(startsOfB, startMs),
        },
        score: { A: 0, B: 0 },
    }))
    for (const goal of goals) {
        if (isCountedGoal(goal, options)) {
            intervals[findIntervalIndex(intervals, goal.tMs)].score[goal.team] += 1
        }
    }
    return intervals
}

export function getIntervalLineup(
    set: Pick<GameSet, 'teams'>,
    interval: Pick<LineupInterval, 'segmentIndexes'>,
    side: Side,
): Lineup {
    return set.teams[side].segments[interval.segmentIndexes[side]]
}
