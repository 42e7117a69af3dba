import type { Goal, Possession, TimeRange } from '@/types'
import { attributeGoal } from './goals/attribution'
import type { GoalCandidate } from './goals/candidate'
import { type BallPath, createBallPath } from './path/ballPath'
import { completeHiddenBall } from './path/hiddenBall'
import { createPossession } from './possessions/createPossession'
import { findTouches } from './possessions/touches'
import { type Rally, splitIntoRallies } from './rallies'
import type { Track } from './track'

export interface TrackEvents {
    possessions: Possession[]
    /** Pending candidates in time order. */
    goals: Goal[]
}

function createGoal(id: string, candidate: GoalCandidate, source: Possession | null): Goal {
    return {
        id,
        tMs: Math.round(candidate.tMs),
        team: candidate.team,
        type: candidate.type,
        source: 'detected',
        state: 'pending',
        isOwnGoal: source !== null && source.team !== candidate.team,
        confidence: Math.round(candidate.confidence * 100) / 100,
        possessionId: source?.id ?? null,
    }
}

function createRallyEvents(
    path: BallPath,
    rally: Rally,
    allBreaks: readonly TimeRange[],
    createId: () => string,
): TrackEvents {
    const { firstIndex, lastIndex, goal } = rally
    const allTouches = findTouches(path, rally)
    const { touches, scoringTouch } = goal
        ? attributeGoal(path, allTouches, goal)
        : { touches: allTouches, scoringTouch: null }
    const countedTouches = touches.filter(touch => touch.kind !== 'deflection')
    const breaks = allBreaks.filter(
        ({ startMs, endMs }) =>
            endMs > path.timesMs[firstIndex] && startMs < path.timesMs[lastIndex],
    )
    const possessions = countedTouches.map((touch, index) =>
        createPossession(path, touch, { id: createId(), isRestart: index === 0, breaks }),
    )
    const source = scoringTouch && possessions[countedTouches.indexOf(scoringTouch)]
    return { possessions, goals: goal ? [createGoal(createId(), goal, source)] : [] }
}

/** `track` is cleaned, and `breaks` are its breaks. */
export function findEvents(
    track: Track,
    breaks: readonly TimeRange[],
    createId: () => string,
): TrackEvents {
    const path = completeHiddenBall(track, createBallPath(track))
    const rallyEvents = splitIntoRallies(track, path).map(rally =>
        createRallyEvents(path, rally, breaks, createId),
    )
    return {
        possessions: rallyEvents.flatMap(events => events.possessions),
        goals: rallyEvents.flatMap(events => events.goals),
    }
}
