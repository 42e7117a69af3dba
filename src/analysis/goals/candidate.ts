import { greatest } from 'd3-array'
import type { BallPath } from '../path/ballPath'
import { findTouches } from '../possessions/touches'
import type { Stoppage } from '../stoppages'
import { computeGoalConfidence } from './evidence'
import { findGoalTrajectories, type GoalTrajectory } from './trajectory'

/** Under one half, because a missed goal costs the user more than a false candidate. */
const MIN_CONFIDENCE = 0.45

export interface GoalCandidate extends GoalTrajectory {
    confidence: number
}

/** Returns the goal that best explains `stoppage`, or null if none is likely enough. */
export function findGoalCandidate(path: BallPath, stoppage: Stoppage): GoalCandidate | null {
    const trajectories = findGoalTrajectories(path, stoppage.segment)
    const hasRebound = trajectories.some(trajectory => trajectory.type === 'inOut')
    const touches = hasRebound ? findTouches(path, stoppage.segment) : []
    const candidate = greatest(
        trajectories.map(trajectory => ({
            ...trajectory,
            confidence: computeGoalConfidence(trajectory, stoppage, touches),
        })),
        ({ confidence }) => confidence,
    )
    return candidate && candidate.confidence >= MIN_CONFIDENCE ? candidate : null
}
