import { ATTACK_DIRECTIONS } from '@/analysis/geometry/goalMouth'
import type { BallPath } from '@/analysis/path/ballPath'
import { findLastStationaryMs } from '@/analysis/possessions/createPossession'
import type { Touch } from '@/analysis/possessions/touches'
import { MIN_SHOT_SPEED_MPS } from '@/analysis/speeds'
import type { GoalCandidate } from './candidate'

/** A ball that trickles in off the goalie or the post was never under the goalie's control. */
function isDeflectedIn(path: BallPath, touch: Touch, goal: GoalCandidate): boolean {
    return (
        touch.side !== goal.team &&
        (touch.kind !== 'control' ||
            (touch.rod === 'goalie' && findLastStationaryMs(path, touch) === null))
    )
}

function completeUnseenShot(touch: Touch, goal: GoalCandidate): Touch {
    const velocityMps = {
        x: MIN_SHOT_SPEED_MPS * ATTACK_DIRECTIONS[goal.team],
        y: 0,
        isExact: false,
    }
    const isReleaseHidden = goal.tMs > touch.release.tMs
    return {
        ...touch,
        release: { ...touch.release, tMs: goal.tMs },
        // The estimated time of a hidden release is too rough for a tempo sample.
        firstControlMs: isReleaseHidden ? null : touch.firstControlMs,
        flight: { ...touch.flight, velocityMps },
    }
}

function completeScoringTouch(touch: Touch, goal: GoalCandidate): Touch {
    const scoringTouch: Touch = {
        ...touch,
        kind: touch.kind === 'deflection' ? 'firstTimeShot' : touch.kind,
        releaseType: touch.side === goal.team ? 'shot' : 'controlLoss',
        flight: { ...touch.flight, endMm: goal.crossingMm },
    }
    const isShotUnseen = touch.side === goal.team && touch.flight.velocityMps.x === 0
    return isShotUnseen ? completeUnseenShot(scoringTouch, goal) : scoringTouch
}

export interface AttributedTouches {
    touches: Touch[]
    /** The one of `touches` that sent the ball in. */
    scoringTouch: Touch | null
}

/** Finds the touch that scored `goal`, and drops the conceding team's deflections after it. */
export function attributeGoal(
    path: BallPath,
    touches: readonly Touch[],
    goal: GoalCandidate,
): AttributedTouches {
    const earlierTouches = touches.filter(touch => touch.start.tMs <= goal.tMs)
    const laterTouches = goal.type === 'inOut' ? touches.slice(earlierTouches.length) : []
    let source = earlierTouches.pop()
    while (source && isDeflectedIn(path, source, goal)) {
        source = earlierTouches.pop()
    }
    const scoringTouch = source ? completeScoringTouch(source, goal) : null
    return {
        touches: [...earlierTouches, ...(scoringTouch ? [scoringTouch] : []), ...laterTouches],
        scoringTouch,
    }
}
