import type { Goal, Possession } from '@/types'
import type { DerivedPossession, Rally } from './types'

/** After a goal the ball is out of play until the next restart. The limit covers an unseen serve. */
export const MAX_DEAD_BALL_MS = 5000

/** A rally with the goal that ended it, whether or not that goal counts yet. */
export interface RallyDraft extends Omit<Rally, 'goal'> {
    goal: Goal | null
}

function createDerivedPossession(possession: Possession, rallyIndex: number): DerivedPossession {
    // Listing the fields is several times faster than spreading them in an interpreter.
    return {
        id: possession.id,
        team: possession.team,
        rod: possession.rod,
        startMs: possession.startMs,
        endMs: possession.endMs,
        releaseType: possession.releaseType,
        isRestart: possession.isRestart,
        tempoStartMs: possession.tempoStartMs,
        lastStationaryAtMs: possession.lastStationaryAtMs,
        startPosition: possession.startPosition,
        releasePosition: possession.releasePosition,
        releaseVelocityMps: possession.releaseVelocityMps,
        endPosition: possession.endPosition,
        trackedFraction: possession.trackedFraction,
        outcome: null,
        targetRod: null,
        rallyIndex,
        origin: 'serve',
    }
}

/**
 * Splits `possessions` at each restart and at each of `goals`, and drops those of a dead ball.
 * Both arguments are in time order, and `goals` holds no rejected goal.
 */
export function splitRallies(
    possessions: readonly Possession[],
    goals: readonly Goal[],
): RallyDraft[] {
    const rallies: RallyDraft[] = []
    let openRally: RallyDraft | null = null
    let deadUntilMs = -Infinity
    let goalIndex = 0

    function openNewRally(startMs: number): RallyDraft {
        const rally = { startMs, endMs: startMs, possessions: [], goal: null }
        rallies.push(rally)
        return rally
    }

    function closeRalliesBefore(tMs: number): void {
        for (; goalIndex < goals.length && goals[goalIndex].tMs < tMs; goalIndex += 1) {
            const goal = goals[goalIndex]
            const rally = openRally ?? openNewRally(goal.tMs)
            rally.goal = goal
            rally.endMs = goal.tMs
            openRally = null
            deadUntilMs = goal.tMs + MAX_DEAD_BALL_MS
        }
    }

    for (const possession of possessions) {
        closeRalliesBefore(possession.startMs)
        if (possession.isRestart || (!openRally && possession.startMs >= deadUntilMs)) {
            openRally = openNewRally(possession.startMs)
        }
        if (openRally) {
            openRally.possessions.push(createDerivedPossession(possession, rallies.length - 1))
            openRally.endMs = possession.endMs
        }
    }
    closeRalliesBefore(Infinity)
    return rallies
}
