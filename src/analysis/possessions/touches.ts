import type { BallPath } from '@/analysis/path/ballPath'
import type { IndexRange } from '@/analysis/track'
import { type ReleaseType, TABLE_RODS, type TableRod } from '@/types'
import { type Control, findControl } from './control'
import { findFirstTimeStrike } from './firstTimeStrike'
import { classifyRelease, type Flight, isClearShot, measureFlight } from './release'
import { findFirstControlIndex } from './serve'
import { splitIntoZoneVisits, type ZoneVisit } from './zoneVisits'

/** A rod's contact with the ball. A `deflection` is a possession only if it scores. */
export interface Touch extends TableRod, Control {
    kind: 'control' | 'firstTimeShot' | 'deflection'
    /** Null unless the kind is `control`. Later than the start only for a serve. */
    firstControlMs: number | null
    flight: Flight
    releaseType: ReleaseType
}

function findControlTouch(path: BallPath, visit: ZoneVisit, rally: IndexRange): Touch | null {
    const control = findControl(path, visit, rally)
    if (!control) {
        return null
    }
    const { start, release } = control
    const tableRod = TABLE_RODS[visit.zoneIndex]
    const flight = measureFlight(path, rally, release.index)
    const releaseType = classifyRelease(flight, tableRod)
    let firstControlMs = start.tMs
    if (visit.firstIndex === rally.firstIndex) {
        const range = { firstIndex: start.index, lastIndex: release.index }
        const firstControlIndex = findFirstControlIndex(path, range)
        if (firstControlIndex === null) {
            return null
        }
        firstControlMs = path.timesMs[firstControlIndex]
    }
    return { ...tableRod, ...control, kind: 'control', firstControlMs, flight, releaseType }
}

function findStrikeTouch(path: BallPath, visit: ZoneVisit, range: IndexRange): Touch | null {
    const strike = findFirstTimeStrike(path, visit, range)
    if (!strike) {
        return null
    }
    const tableRod = TABLE_RODS[visit.zoneIndex]
    const flight = measureFlight(path, range, strike.contact.index)
    const isShot = strike.isAccelerated && isClearShot(flight, tableRod)
    return {
        ...tableRod,
        start: strike.contact,
        release: strike.contact,
        kind: isShot ? 'firstTimeShot' : 'deflection',
        firstControlMs: null,
        flight,
        releaseType: 'shot',
    }
}

/** Returns the touches of a rally in time order, at most one for each zone visit. */
export function findTouches(path: BallPath, rally: IndexRange): Touch[] {
    const touches: Touch[] = []
    let flightIndex = rally.firstIndex
    for (const visit of splitIntoZoneVisits(path, rally)) {
        const touch =
            findControlTouch(path, visit, rally) ??
            findStrikeTouch(path, visit, { firstIndex: flightIndex, lastIndex: rally.lastIndex })
        if (touch) {
            touches.push(touch)
            flightIndex = touch.release.index + 1
        }
    }
    return touches
}
