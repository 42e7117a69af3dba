import type { Goal, PossessionOutcome, ReleaseType, Rod } from '@/types'
import { isPlausibleSource } from './goalAttribution'
import type { BallOrigin, DerivedPossession, Rally } from './types'

const ORIGIN_BY_OPPOSING_RELEASE: Record<ReleaseType, BallOrigin> = {
    shot: 'block',
    pass: 'interception',
    clearance: 'interception',
    controlLoss: 'looseBall',
}

export function isBackRod(rod: Rod): boolean {
    return rod === 'goalie' || rod === 'defense'
}

function getOrigin(possession: DerivedPossession, previous: DerivedPossession): BallOrigin {
    if (previous.team !== possession.team) {
        return ORIGIN_BY_OPPOSING_RELEASE[previous.releaseType]
    }
    const isRebound = previous.releaseType === 'shot' || previous.rod === possession.rod
    return isRebound ? 'rebound' : 'teammate'
}

function getOutcomeFromNext(
    possession: DerivedPossession,
    next: DerivedPossession,
): PossessionOutcome | null {
    if (next.team !== possession.team) {
        return 'lost'
    }
    if (possession.releaseType === 'shot') {
        return 'shotMissed'
    }
    if (next.rallyIndex !== possession.rallyIndex) {
        return null
    }
    return isBackRod(possession.rod) && !isBackRod(next.rod) ? 'clearance' : 'pass'
}

function linkNeighbors(possessions: readonly DerivedPossession[]): void {
    for (let index = 1; index < possessions.length; index += 1) {
        const previous = possessions[index - 1]
        const possession = possessions[index]
        previous.outcome = getOutcomeFromNext(previous, possession)
        if (previous.rallyIndex === possession.rallyIndex) {
            previous.targetRod = possession.rod
            possession.origin = getOrigin(possession, previous)
        }
    }
}

function applyRejections(possessions: readonly DerivedPossession[], goals: readonly Goal[]): void {
    const rejectedGoals = new Map<string | null, Goal>()
    for (const goal of goals) {
        if (goal.state === 'rejected' && !goal.isOwnGoal) {
            rejectedGoals.set(goal.possessionId, goal)
        }
    }
    for (const possession of possessions) {
        const goal = rejectedGoals.get(possession.id)
        if (goal && isPlausibleSource(possession, goal)) {
            possession.outcome = 'shotMissed'
        }
    }
}

function applyGoals(rallies: readonly Rally[]): void {
    for (const { goal } of rallies) {
        if (goal?.possession) {
            goal.possession.targetRod = null
            goal.possession.outcome = goal.isOwnGoal ? 'lost' : 'goal'
            if (!goal.isOwnGoal) {
                goal.possession.releaseType = 'shot'
            }
        }
    }
}

/** Fills in `outcome`, `targetRod` and `origin`. Each later step takes precedence. */
export function assignOutcomes(
    possessions: readonly DerivedPossession[],
    rallies: readonly Rally[],
    goals: readonly Goal[],
): void {
    linkNeighbors(possessions)
    applyRejections(possessions, goals)
    applyGoals(rallies)
}
