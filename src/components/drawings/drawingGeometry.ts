import { type Point, TABLE_LENGTH_MM, TABLE_RODS, TABLE_WIDTH_MM } from '@/types'

/** Converts table coordinates to the table drawing's units, which are millimeters. */
export function toDrawingPoint({ x, y }: Point): Point {
    return { x: x * TABLE_LENGTH_MM, y: y * TABLE_WIDTH_MM }
}

/** The x of `TABLE_RODS[rodIndex]` in the table drawing's units. */
export function getRodDrawingX(rodIndex: number): number {
    return ((rodIndex + 0.5) / TABLE_RODS.length) * TABLE_LENGTH_MM
}
