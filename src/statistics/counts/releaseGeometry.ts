import type { Point, Possession, Side } from '@/types'
import { BALL_DIAMETER_MM, GOAL_WIDTH_MM, TABLE_LENGTH_MM, TABLE_WIDTH_MM } from '@/types'
import type { GoalPart, PassRoute } from './types'

const OPPOSING_MIDFIELD_X = 9 / 16
/** A path that ends this close to a line reached it: the ball's radius plus tracking error. */
const REACH_TOLERANCE_X = 0.035
/** A wall pass runs in the gap that the outermost figure leaves. */
export const WALL_MARGIN_MM = 1.5 * BALL_DIAMETER_MM
const GOAL_PART_WIDTH_Y = GOAL_WIDTH_MM / 3 / TABLE_WIDTH_MM

/** A release as the releasing team sees it: it attacks toward x = 1 and stands at y = 1. */
export interface ReleasePath {
    from: Point
    to: Point
    /** The change in y per unit of x at the release; zero unless the ball moves forward. */
    slope: number
}

export function toAttackingView(point: Point, side: Side): Point {
    return side === 'A' ? point : { x: 1 - point.x, y: 1 - point.y }
}

export function isForwardRelease({ team, releaseVelocityMps }: Possession): boolean {
    return team === 'A' ? releaseVelocityMps.x > 0 : releaseVelocityMps.x < 0
}

export function getReleasePath(possession: Possession): ReleasePath {
    const { x, y } = possession.releaseVelocityMps
    return {
        from: toAttackingView(possession.releasePosition, possession.team),
        to: toAttackingView(possession.endPosition, possession.team),
        slope: isForwardRelease(possession) ? (y * TABLE_LENGTH_MM) / (x * TABLE_WIDTH_MM) : 0,
    }
}

export function hasReached(path: ReleasePath, x: number): boolean {
    return path.to.x >= x - REACH_TOLERANCE_X
}

function reflectAtWalls(y: number): number {
    const folded = Math.abs(y) % 2
    return folded > 1 ? 2 - folded : folded
}

/** Where the ball crossed `x`, or where it would have if it was stopped short. */
export function getCrossingY(path: ReleasePath, x: number): number {
    const { from, to } = path
    if (!hasReached(path, x) || to.x <= from.x) {
        return reflectAtWalls(from.y + path.slope * (x - from.x))
    }
    const progress = Math.min(1, Math.max(0, (x - from.x) / (to.x - from.x)))
    return from.y + (to.y - from.y) * progress
}

export function getPassRoute(path: ReleasePath): PassRoute {
    const y = getCrossingY(path, OPPOSING_MIDFIELD_X)
    return Math.min(y, 1 - y) * TABLE_WIDTH_MM <= WALL_MARGIN_MM ? 'wall' : 'lane'
}

/** A shot that is wide of a post belongs to the part at that post. */
export function getGoalPart(goalLineY: number): GoalPart {
    if (Math.abs(goalLineY - 0.5) <= GOAL_PART_WIDTH_Y / 2) {
        return 'middle'
    }
    return goalLineY > 0.5 ? 'near' : 'far'
}
