import { ATTACK_DIRECTIONS, computeMissMm, projectToGoalLine } from '@/analysis/geometry/goalMouth'
import { getRodAt } from '@/analysis/geometry/zones'
import { type BallPath, getPositionMm, getSign } from '@/analysis/path/ballPath'
import { findStallIndex, type FlightVelocity, measureFlightVelocity } from '@/analysis/path/motion'
import { estimateRebound } from '@/analysis/path/rebound'
import { MIN_SHOT_SPEED_MPS, MIN_STRIKE_SPEED_MPS } from '@/analysis/speeds'
import type { IndexRange } from '@/analysis/track'
import { type Point, type ReleaseType, TABLE_LENGTH_MM, type TableRod } from '@/types'

/** Replaces `MIN_STRIKE_SPEED_MPS` for a flight so short that its measured speed is a lower bound. */
const MIN_INEXACT_STRIKE_SPEED_MPS = 0.6
/** How far outside a post a fast ball is still aimed at the goal. */
const MAX_SHOT_MISS_MM = 120

export interface Flight {
    startMm: Point
    velocityMps: FlightVelocity
    /** Where the ball was first stopped or turned, or last seen. */
    endMm: Point
}

/** Measures the flight of a ball that rests at `releaseIndex` and is then released. */
export function measureFlight(path: BallPath, rally: IndexRange, releaseIndex: number): Flight {
    const { lastIndex } = rally
    const startMm = getPositionMm(path, releaseIndex)
    const velocityMps = measureFlightVelocity(path, { fromIndex: releaseIndex, toIndex: lastIndex })
    const endIndex =
        velocityMps.x === 0
            ? null
            : findStallIndex(
                  path,
                  { fromIndex: releaseIndex + 1, toIndex: lastIndex },
                  { x: velocityMps.x, y: 0 },
              )
    if (endIndex === null) {
        return { startMm, velocityMps, endMm: getPositionMm(path, lastIndex) }
    }
    const rebound = estimateRebound(path, rally, endIndex, getSign(velocityMps.x))
    const scale = velocityMps.isExact
        ? 1
        : Math.max(1, rebound.incomingSpeedMps / Math.abs(velocityMps.x))
    return {
        startMm,
        velocityMps: { ...velocityMps, x: velocityMps.x * scale, y: velocityMps.y * scale },
        endMm: rebound.positionMm,
    }
}

/** Whether the flight is fast and aimed at the goal at which `side` scores. */
export function isClearShot({ startMm, velocityMps }: Flight, { side }: TableRod): boolean {
    return (
        velocityMps.x * ATTACK_DIRECTIONS[side] >= MIN_SHOT_SPEED_MPS &&
        computeMissMm(projectToGoalLine(startMm, velocityMps, side).y) <= MAX_SHOT_MISS_MM
    )
}

export function classifyRelease(flight: Flight, tableRod: TableRod): ReleaseType {
    const { velocityMps, endMm } = flight
    const { side, rod } = tableRod
    const minSpeedMps = velocityMps.isExact ? MIN_STRIKE_SPEED_MPS : MIN_INEXACT_STRIKE_SPEED_MPS
    if (Math.abs(velocityMps.x) < minSpeedMps) {
        return 'controlLoss'
    }
    if (getSign(velocityMps.x) !== ATTACK_DIRECTIONS[side]) {
        return 'pass'
    }
    // The attack rod has no teammate ahead, and its blocked shots are too short to show their speed.
    if (rod === 'attack' || isClearShot(flight, tableRod)) {
        return 'shot'
    }
    const endRod = getRodAt(endMm.x / TABLE_LENGTH_MM)
    const isPassToDefense = rod === 'goalie' && endRod.side === side && endRod.rod === 'defense'
    return rod === 'midfield' || isPassToDefense ? 'pass' : 'clearance'
}
