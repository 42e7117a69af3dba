import type { Goal, Possession, TimeRange } from '@/types'
import { completeScoringTouch, findScoringTouch } from './goals/attribution'
import { findGoalCandidate, type GoalCandidate } from './goals/candidate'
import { createBallPath, type BallPath } from './path/ballPath'
import { createPossession } from './possessions/createPossession'
import { findTouches } from './possessions/touches'
import { findStoppages, type Stoppage } from './stoppages'
import type { IndexRange, Track } from './track'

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
        const goal = findGoalCandidate(path, stoppage)
        if (goal || stoppage.isBallMoved || !stoppage.restartMm) {
            const { lastIndex } = stoppage.segment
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
    const path = createBallPath(track)
    const possessions: Possession[] = []
    const goals: Goal[] = []
    for (const rally of splitIntoRallies(path, findStoppages(track, path))) {
        const { goal } = rally
        const touches = findTouches(path, rally)
        const scoringTouch = goal && findScoringTouch(touches, goal)
        let scoringPossession: Possession | null = null
        let isRestart = true
        for (const touch of touches) {
            const context = { isRestart, breaks }
            if (goal && touch === scoringTouch) {
                scoringPossession = createPossession(path, completeScoringTouch(touch, goal), {
                    ...context,
                    id: createId(),
                })
                possessions.push(scoringPossession)
                isRestart = false
            } else if (touch.kind !== 'deflection') {
                possessions.push(createPossession(path, touch, { ...context, id: createId() }))
                isRestart = false
            }
        }
        if (goal) {
            goals.push(createGoal(createId(), goal, scoringPossession))
        }
    }
    return { possessions, goals }
}
