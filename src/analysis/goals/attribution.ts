import { ATTACK_DIRECTIONS } from '../geometry/goalMouth'
import { MIN_SHOT_SPEED_MPS } from '../possessions/release'
import type { Touch } from '../possessions/touches'
import type { GoalCandidate } from './candidate'

/** Returns the touch that sent the ball in. The conceding team's deflections do not count. */
export function findScoringTouch(touches: readonly Touch[], goal: GoalCandidate): Touch | null {
    const earlierTouches = touches.filter(
        touch =>
            touch.release.tMs <= goal.tMs && (touch.kind === 'control' || touch.side === goal.team),
    )
    return earlierTouches.at(-1) ?? null
}

/** Returns `touch` with its flight ending in `goal`. */
export function completeScoringTouch(touch: Touch, goal: GoalCandidate): Touch {
    const flight = { ...touch.flight, endMm: goal.crossingMm }
    if (touch.side !== goal.team) {
        return { ...touch, flight }
    }
    if (flight.velocityMps.x === 0) {
        // No frame shows the flight, so it was at least as fast as a shot.
        const x = MIN_SHOT_SPEED_MPS * ATTACK_DIRECTIONS[goal.team]
        flight.velocityMps = { x, y: 0, isExact: false }
    }
    return { ...touch, flight, releaseType: 'shot' }
}
