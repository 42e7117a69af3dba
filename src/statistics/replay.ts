import type { Point } from '@/types'
import type { AttributedGoal, DerivedPossession, Rally } from './events/types'

/** The build-up that explains a goal: clearance, pass, shot and a rebound or two. */
const MAX_REPLAYED_POSSESSION_COUNT = 5
/** Long waits are shortened and flights slowed down, so that the eye can follow both. */
const MIN_HOLD_MS = 200
const MAX_HOLD_MS = 900
const FLIGHT_MS = 320
const ROLL_MS = 150
/** A goal is drawn inside the mouth, whose posts are about 0.15 from the center. */
const GOAL_Y_RANGE = [0.38, 0.62] as const

export interface ReplayKeyframe extends Point {
    /** From the start of the replay. */
    tMs: number
    /** The index into the rally's possessions of the one that moves the ball here. */
    possessionIndex: number
}

function getGoalPoint({ team }: AttributedGoal, last: DerivedPossession): Point {
    const [minY, maxY] = GOAL_Y_RANGE
    return { x: team === 'A' ? 1 : 0, y: Math.min(maxY, Math.max(minY, last.endPosition.y)) }
}

/** The ball's path through the end of `rally`, from the positions that its possessions store. */
export function createReplayKeyframes({ possessions, goal }: Rally): ReplayKeyframe[] {
    const keyframes: ReplayKeyframe[] = []
    const firstIndex = Math.max(0, possessions.length - MAX_REPLAYED_POSSESSION_COUNT)

    function moveBall({ x, y }: Point, durationMs: number, possessionIndex: number): void {
        const previous = keyframes.at(-1)
        keyframes.push({ x, y, tMs: previous ? previous.tMs + durationMs : 0, possessionIndex })
    }

    for (let index = firstIndex; index < possessions.length; index += 1) {
        const possession = possessions[index]
        const heldMs = possession.endMs - possession.startMs
        const endsInGoal = goal && index === possessions.length - 1
        moveBall(possession.startPosition, ROLL_MS, index)
        moveBall(
            possession.releasePosition,
            Math.min(MAX_HOLD_MS, Math.max(MIN_HOLD_MS, heldMs)),
            index,
        )
        moveBall(
            endsInGoal ? getGoalPoint(goal, possession) : possession.endPosition,
            FLIGHT_MS,
            index,
        )
    }
    return keyframes
}
