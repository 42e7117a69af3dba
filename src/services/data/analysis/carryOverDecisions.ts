import minBy from 'lodash/minBy'
import sortBy from 'lodash/sortBy'
import type { Goal, TimeRange } from '@/types'

/** Two goals this close are the same one: a ball cannot be served and scored again so soon. */
const MATCH_TOLERANCE_MS = 3000

function findSameGoal(goal: Goal, candidates: Goal[]): Goal | undefined {
    const getDistanceMs = (candidate: Goal): number => Math.abs(candidate.tMs - goal.tMs)
    const nearest = minBy(candidates, getDistanceMs)
    return nearest && getDistanceMs(nearest) <= MATCH_TOLERANCE_MS ? nearest : undefined
}

/**
 * Applies the decisions on `previousGoals` within `range` to the `candidates` of a new analysis. A
 * confirmed goal that is no longer detected becomes a manual one.
 */
export function carryOverDecisions(
    previousGoals: Goal[],
    candidates: Goal[],
    range: TimeRange,
): Goal[] {
    const decidedGoals = previousGoals.filter(
        ({ state, tMs }) => state !== 'pending' && tMs >= range.startMs && tMs <= range.endMs,
    )
    let undecided = candidates
    const carriedGoals: Goal[] = []
    // Confirmed goals match first, so that a rejected duplicate cannot take their candidate.
    for (const goal of sortBy(decidedGoals, ({ state }) => state === 'rejected')) {
        const candidate = findSameGoal(goal, undecided)
        undecided = undecided.filter(other => other !== candidate)
        if (candidate && goal.source === 'detected') {
            const { confidence, possessionId } = candidate
            carriedGoals.push({ ...goal, confidence, possessionId })
        } else if (goal.state === 'confirmed') {
            carriedGoals.push({ ...goal, source: 'manual', confidence: null, possessionId: null })
        }
    }
    return sortBy([...carriedGoals, ...undecided], goal => goal.tMs)
}
