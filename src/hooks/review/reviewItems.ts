import sortBy from 'lodash/sortBy'
import { resolveSegmentStarts, type SetStatistics } from '@/statistics'
import {
    findSplitSuggestions,
    findUnexplainedRestarts,
    type SplitSuggestion,
    type UnexplainedRestart,
} from '@/statistics/review'
import { type GameSet, type Goal, type Rod, type SetRecord, type Side, SIDES } from '@/types'
import { listSwitchTimes } from '@/utils/setupEditing'

export interface GoalItem {
    kind: 'goal'
    goal: Goal
    /** The rod that sent the ball in, where it is known. */
    rod: Rod | null
}

export interface SwitchItem {
    kind: 'switch'
    side: Side
    segmentIndex: number
    startMs: number
}

export interface LegItem {
    kind: 'leg'
    legIndex: number
    /** Null for a leg that the score has not reached. */
    startMs: number | null
}

/** One row of the review list. A goal's or restart's key is its id. */
export type ReviewItem = { key: string } & (
    | GoalItem
    | SwitchItem
    | LegItem
    | { kind: 'split'; suggestion: SplitSuggestion }
    | { kind: 'scoreCheck'; restartCount: number }
    | { kind: 'restart'; restart: UnexplainedRestart }
)

type TimedItem = ReviewItem & { tMs: number }

function listGoalItems({ goals, possessions }: SetRecord, statistics: SetStatistics): TimedItem[] {
    const countedRods = new Map(statistics.goals.map(goal => [goal.id, goal.possession?.rod]))
    return goals.map(goal => {
        const rod =
            goal.state === 'rejected'
                ? possessions.find(({ id }) => id === goal.possessionId)?.rod
                : countedRods.get(goal.id)
        return { kind: 'goal', key: goal.id, tMs: goal.tMs, goal, rod: rod ?? null }
    })
}

function listSwitchItems({ teams }: GameSet): TimedItem[] {
    return SIDES.flatMap(side =>
        listSwitchTimes(teams[side]).map((startMs, index) => ({
            kind: 'switch' as const,
            key: `switch-${side}-${startMs}`,
            tMs: startMs,
            side,
            segmentIndex: index + 1,
            startMs,
        })),
    )
}

/** The legs that were reached, and the next one, which the user may start by hand. */
function listLegItems({ set, goals }: SetRecord): TimedItem[] {
    const startsMs = resolveSegmentStarts(set, goals, 'A', { includePending: true })
    return startsMs.flatMap((startMs, legIndex) =>
        startMs === null && startsMs[legIndex - 1] === null
            ? []
            : { kind: 'leg', key: `leg-${legIndex}`, tMs: startMs ?? Infinity, legIndex, startMs },
    )
}

/** Only the first suggestion is listed: splitting there moves the others to the second set. */
function listSplitItems(record: SetRecord, dismissedKeys: readonly string[]): TimedItem[] {
    return findSplitSuggestions(record)
        .map((suggestion): TimedItem => {
            const { tMs } = suggestion
            return { kind: 'split', key: `split-${tMs}`, tMs, suggestion }
        })
        .filter(({ key }) => !dismissedKeys.includes(key))
        .slice(0, 1)
}

/** The restarts to check. They are listed once every goal is decided. */
export function listOpenRestarts(
    { possessions, goals }: Pick<SetRecord, 'possessions' | 'goals'>,
    dismissedKeys: readonly string[],
): UnexplainedRestart[] {
    if (goals.some(goal => goal.state === 'pending')) return []
    return findUnexplainedRestarts(possessions, goals).filter(
        ({ id }) => !dismissedKeys.includes(id),
    )
}

function listScoreCheckItems(record: SetRecord, dismissedKeys: readonly string[]): ReviewItem[] {
    const restarts = listOpenRestarts(record, dismissedKeys)
    if (restarts.length === 0) return []
    return [
        { kind: 'scoreCheck', key: 'scoreCheck', restartCount: restarts.length },
        ...restarts.map(restart => ({ kind: 'restart' as const, key: restart.id, restart })),
    ]
}

/** The goals, lineup changes and split suggestion in time order, then the score check. */
export function listReviewItems(
    record: SetRecord,
    statistics: SetStatistics,
    dismissedKeys: readonly string[],
): ReviewItem[] {
    const timedItems = [
        ...(record.set.format === 'relay' ? listLegItems(record) : listSwitchItems(record.set)),
        ...listGoalItems(record, statistics),
        ...listSplitItems(record, dismissedKeys),
    ]
    return [...sortBy(timedItems, 'tMs'), ...listScoreCheckItems(record, dismissedKeys)]
}
