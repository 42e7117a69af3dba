import { TABLE_RODS, type Goal, type Possession } from '@/types'
import { getZoneIndex } from './geometry/zones'
import type { Track } from './track'

const MIN_POSSESSION_MS = 500
const MIN_ABSENCE_MS = 1500
const GOAL_AREA_DEPTH = 0.12

/** A possession is a stay in one zone; a goal is a ball that disappears near an end line. */
export function findEvents(
    track: Track,
    createId: () => string,
): { possessions: Possession[]; goals: Goal[] } {
    const possessions: Possession[] = []
    const goals: Goal[] = []
    const indexes = Array.from({ length: track.frameCount }, (_, index) => index).filter(index =>
        track.hasBall(index),
    )
    let startIndex = indexes[0]
    let isRestart = true
    indexes.forEach((index, ordinal) => {
        const nextIndex = indexes[ordinal + 1] ?? track.frameCount - 1
        const endMs = Math.round(track.getTimeMs(index))
        const isAbsent = track.getTimeMs(nextIndex) - endMs >= MIN_ABSENCE_MS
        const position = { x: track.getX(index), y: track.getY(index) }
        const zoneIndex = getZoneIndex(position.x)
        if (!isAbsent && getZoneIndex(track.getX(nextIndex)) === zoneIndex) {
            return
        }
        const startMs = Math.round(track.getTimeMs(startIndex))
        if (endMs - startMs >= MIN_POSSESSION_MS) {
            const { side, rod } = TABLE_RODS[zoneIndex]
            possessions.push({
                id: createId(),
                team: side,
                rod,
                startMs,
                endMs,
                releaseType: rod === 'attack' ? 'shot' : rod === 'midfield' ? 'pass' : 'clearance',
                isRestart,
                tempoStartMs: startMs,
                lastStationaryAtMs: null,
                startPosition: { x: track.getX(startIndex), y: track.getY(startIndex) },
                releasePosition: position,
                releaseVelocityMps: { x: 0, y: 0 },
                endPosition: { x: track.getX(nextIndex), y: track.getY(nextIndex) },
                trackedFraction: 1,
            })
            isRestart = false
        }
        if (isAbsent && Math.min(position.x, 1 - position.x) < GOAL_AREA_DEPTH) {
            const team = position.x > 0.5 ? 'A' : 'B'
            const possession = possessions.at(-1)
            goals.push({
                id: createId(),
                tMs: endMs,
                team,
                type: 'normal',
                source: 'detected',
                state: 'pending',
                isOwnGoal: possession !== undefined && possession.team !== team,
                confidence: 0.5,
                possessionId: possession?.id ?? null,
            })
        }
        isRestart ||= isAbsent
        startIndex = nextIndex
    })
    return { possessions, goals }
}
