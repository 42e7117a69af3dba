import { TABLE_RODS, type TableRod } from '@/types'

export const ZONE_COUNT = TABLE_RODS.length

/** Returns the index in `TABLE_RODS` for a table `x`. A ball in a goal is in the goalie's zone. */
export function getZoneIndex(x: number): number {
    return Math.min(ZONE_COUNT - 1, Math.max(0, Math.floor(x * ZONE_COUNT)))
}

export function getRodAt(x: number): TableRod {
    return TABLE_RODS[getZoneIndex(x)]
}

/** Returns the table `x` of a rod, which is the center of its zone. */
export function getRodX(zoneIndex: number): number {
    return (zoneIndex + 0.5) / ZONE_COUNT
}
