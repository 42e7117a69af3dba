import type { Point } from './table'

export const CAMERA_POSITIONS = ['overhead', 'behindGoal'] as const
export type CameraPosition = (typeof CAMERA_POSITIONS)[number]

/**
 * The playfield floor's corners as fractions of the displayed frame, clockwise, in the order table
 * (0,0), (1,0), (1,1), (0,1). The order is the goal mapping: swapping the goals rotates it by two.
 * Values may lie outside 0–1.
 */
export type Corners = [Point, Point, Point, Point]

export interface Calibration {
    cameraPosition: CameraPosition
    corners: Corners
}

/** Where the user tapped the ball, as fractions of the displayed frame at `tMs`. */
export interface BallHint extends Point {
    tMs: number
}
