import type { BySide, Point, Side } from '@/types'
import { GOAL_WIDTH_MM, TABLE_LENGTH_MM, TABLE_WIDTH_MM } from '@/types'

const MIN_INSIDE_DEPTH_MM = 10

/** The sign of x in which a team attacks. */
export const ATTACK_DIRECTIONS: BySide<1 | -1> = { A: 1, B: -1 }

/** Returns the x of the goal line at which `team` scores. */
export function getGoalLineMm(team: Side): number {
    return team === 'A' ? TABLE_LENGTH_MM : 0
}

/** Returns the distance to the line at which `team` scores; it is negative inside the goal. */
export function computeGoalDistanceMm(xMm: number, team: Side): number {
    return (getGoalLineMm(team) - xMm) * ATTACK_DIRECTIONS[team]
}

/** Returns how far `yMm` is outside the nearer post; it is negative between the posts. */
export function computeMissMm(yMm: number): number {
    return Math.abs(yMm - TABLE_WIDTH_MM / 2) - GOAL_WIDTH_MM / 2
}

/** Returns where a straight flight meets the line at which `team` scores. */
export function projectToGoalLine(positionMm: Point, velocityMps: Point, team: Side): Point {
    const x = getGoalLineMm(team)
    return { x, y: positionMm.y + ((x - positionMm.x) * velocityMps.y) / velocityMps.x }
}

/** Whether the ball is farther past a goal line, and between the posts, than an error of the corners could put it. */
export function isInsideGoal({ x, y }: Point): boolean {
    const depthMm = Math.max(-x, x - TABLE_LENGTH_MM)
    return depthMm >= MIN_INSIDE_DEPTH_MM && computeMissMm(y) <= -MIN_INSIDE_DEPTH_MM
}
