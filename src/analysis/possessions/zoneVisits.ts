import { getZoneIndex, ZONE_COUNT } from '@/analysis/geometry/zones'
import type { BallPath } from '@/analysis/path/ballPath'
import type { IndexRange } from '@/analysis/track'
import { TABLE_LENGTH_MM } from '@/types'

/** Covers the error of corners set with a finger, for a ball that is pinned near a zone border. */
const HYSTERESIS_MM = 20
const ZONE_LENGTH_MM = TABLE_LENGTH_MM / ZONE_COUNT

/** Consecutive samples in one rod's zone. */
export interface ZoneVisit extends IndexRange {
    zoneIndex: number
}

export function splitIntoZoneVisits({ xMm }: BallPath, rally: IndexRange): ZoneVisit[] {
    const visits: ZoneVisit[] = []
    let index = rally.firstIndex
    while (index <= rally.lastIndex) {
        const firstIndex = index
        const zoneIndex = getZoneIndex(xMm[index] / TABLE_LENGTH_MM)
        const minMm = zoneIndex > 0 ? zoneIndex * ZONE_LENGTH_MM - HYSTERESIS_MM : -Infinity
        const maxMm =
            zoneIndex < ZONE_COUNT - 1 ? (zoneIndex + 1) * ZONE_LENGTH_MM + HYSTERESIS_MM : Infinity
        do {
            index++
        } while (index <= rally.lastIndex && xMm[index] >= minMm && xMm[index] <= maxMm)
        visits.push({ zoneIndex, firstIndex, lastIndex: index - 1 })
    }
    return visits
}
