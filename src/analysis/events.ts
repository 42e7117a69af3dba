import type { Goal, Possession, TimeRange } from '@/types'
import { attributeGoal } from './goals/attribution'
import { findGoalCandidate, type GoalCandidate } from './goals/candidate'
import { createBallPath, type BallPath } from './path/ballPath'
import { completeHiddenBall } from './path/hiddenBall'
import { createPossession } from './possessions/createPossession'
import { findServeIndex } from './possessions/serve'
import { findTouches } from './possessions/touches'
import { findStoppages, isDeadBall, type Stoppage } from './stoppages'
import type { IndexRange, Track } from './track'

/** Fetching, serving and scoring a ball takes longer than this. */
const MIN_GOAL_INTERVAL_MS = 3000

export interface TrackEvents {
    possessions: Possession[]
    /** Pending candidates in time order. */
    goals: Goal[]
}

/** The samples from a serve to a dead ball. */
interface Rally extends IndexRange {
    goal: GoalCandidate | null
}

function splitIntoRallies(path: BallPath, stoppages: readonly Stoppage[]): Rally[] {
    const rallies: Rally[] = []
    let firstIndex = 0
    for (const stoppage of stoppages) {
        const isTooSoon =
            stoppage.startMs - (rallies.at(-1)?.goal?.tMs ?? -Infinity) < MIN_GOAL_INTERVAL_MS
        const goal = isTooSoon ? null : findGoalCandidate(path, firstIndex, stoppage)
        if (goal || isDeadBall(path, stoppage)) {
            const { lastIndex } = stoppage
            rallies.push({ firstIndex, lastIndex, goal })
            firstIndex = lastIndex + 1
        }
    }
    return rallies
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

export function findEvents(
    track: Track,
    breaks: readonly TimeRange[],
    createId: () => string,
): TrackEvents {
    const path = completeHiddenBall(track, createBallPath(track))
    const possessions: Possession[] = []
    const goals: Goal[] = []
    for (const { goal, ...rally } of splitIntoRallies(path, findStoppages(track, path))) {
        const allTouches = findTouches(path, {
            ...rally,
            firstIndex: findServeIndex(track, path, rally),
        })
        const { touches, scoringTouch } = goal
            ? attributeGoal(path, allTouches, goal)
            : { touches: allTouches, scoringTouch: null }
        const countedTouches = touches.filter(touch => touch.kind !== 'deflection')
        const rallyBreaks = breaks.filter(
            ({ startMs, endMs }) =>
                endMs > path.timesMs[rally.firstIndex] && startMs < path.timesMs[rally.lastIndex],
        )
        const rallyPossessions = countedTouches.map((touch, index) =>
            createPossession(path, touch, {
                id: createId(),
                isRestart: index === 0,
                breaks: rallyBreaks,
            }),
        )
        possessions.push(...rallyPossessions)
        if (goal) {
            const source = scoringTouch && rallyPossessions[countedTouches.indexOf(scoringTouch)]
            goals.push(createGoal(createId(), goal, source))
        }
    }
    return { possessions, goals }
}
