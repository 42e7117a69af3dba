/** A table side in one set. Team A defends x = 0 and scores at x = 1. */
export const SIDES = ['A', 'B'] as const
export type Side = (typeof SIDES)[number]
export type BySide<T> = Record<Side, T>

export const OPPOSING_SIDE: BySide<Side> = { A: 'B', B: 'A' }

/** A team's rods, from its own goal forward. */
export const RODS = ['goalie', 'defense', 'midfield', 'attack'] as const
export type Rod = (typeof RODS)[number]
export type ByRod<T> = Record<Rod, T>

export interface TableRod {
    side: Side
    rod: Rod
}

/** The eight rods from x = 0. Each has a zone of one eighth of the table length. */
export const TABLE_RODS: readonly TableRod[] = [
    { side: 'A', rod: 'goalie' },
    { side: 'A', rod: 'defense' },
    { side: 'B', rod: 'attack' },
    { side: 'A', rod: 'midfield' },
    { side: 'B', rod: 'midfield' },
    { side: 'A', rod: 'attack' },
    { side: 'B', rod: 'defense' },
    { side: 'B', rod: 'goalie' },
]

/** Nominal dimensions, which convert table coordinates to distances and speeds. */
export const TABLE_LENGTH_MM = 1200
export const TABLE_WIDTH_MM = 680
export const BALL_DIAMETER_MM = 35
export const GOAL_WIDTH_MM = 205

export interface Point {
    x: number
    y: number
}

export interface TimeRange {
    startMs: number
    endMs: number
}
