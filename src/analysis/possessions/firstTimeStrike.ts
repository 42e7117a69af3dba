import { ATTACK_DIRECTIONS } from '@/analysis/geometry/goalMouth'
import type { BallPath } from '@/analysis/path/ballPath'
import { measureFlightVelocity, measureLocalVelocity } from '@/analysis/path/motion'
import type { IndexRange } from '@/analysis/track'
import { TABLE_RODS } from '@/types'
import { type Contact, estimateContact } from './control'
import type { ZoneVisit } from './zoneVisits'

/** Less than this gain in forward speed is position noise. */
const MIN_SPEED_GAIN_MPS = 0.5
/** Only a sample after which the step grows by this much is worth measuring. */
const MIN_STEP_GAIN_MM = 4
/** Neither a deflection nor a flight measured across missed frames gains this factor. */
const MIN_SPEED_RATIO = 2
const INCOMING_DISTANCE_MM = 60
const INCOMING_WINDOW_MS = 100

export interface FirstTimeStrike {
    contact: Contact
    /** The ball left faster than it came, which no mere block does. */
    isAccelerated: boolean
}

/**
 * Finds where the rod of `visit` sent an uncontrolled ball forward. `flight` holds the samples
 * since the last release, without the partial step that follows it.
 */
export function findFirstTimeStrike(
    path: BallPath,
    visit: ZoneVisit,
    flight: IndexRange,
): FirstTimeStrike | null {
    const direction = ATTACK_DIRECTIONS[TABLE_RODS[visit.zoneIndex].side]
    const lastIndex = Math.min(visit.lastIndex, flight.lastIndex - 1)
    if ((path.xMm[lastIndex + 1] - path.xMm[lastIndex]) * direction <= 0) {
        return null
    }
    let strike: FirstTimeStrike | null = null
    let maxGainMps = MIN_SPEED_GAIN_MPS
    for (
        let index = Math.max(visit.firstIndex, flight.firstIndex + 1);
        index <= lastIndex;
        index++
    ) {
        const stepGainMm =
            (path.xMm[index + 1] - 2 * path.xMm[index] + path.xMm[index - 1]) * direction
        if (stepGainMm < MIN_STEP_GAIN_MM) {
            continue
        }
        const outgoingScan = { fromIndex: index, toIndex: flight.lastIndex }
        const incomingScan = { fromIndex: index, toIndex: flight.firstIndex }
        const outgoingMps = measureFlightVelocity(path, outgoingScan).x * direction
        const incomingMps =
            measureLocalVelocity(path, incomingScan, INCOMING_DISTANCE_MM, INCOMING_WINDOW_MS).x *
            direction
        const gainMps = outgoingMps - incomingMps
        if (outgoingMps > Math.max(0, incomingMps * MIN_SPEED_RATIO) && gainMps > maxGainMps) {
            maxGainMps = gainMps
            strike = {
                contact: estimateContact(path, index, flight.lastIndex),
                isAccelerated: outgoingMps > Math.abs(incomingMps) * MIN_SPEED_RATIO,
            }
        }
    }
    return strike
}
