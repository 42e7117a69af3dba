import { Factory } from 'fishery'
import type { Goal, Possession } from '@/types'

/** By default a shot from team A's attack rod. */
export const possessionFactory = Factory.define<Possession>(({ sequence, params }) => {
    const startMs = params.startMs ?? sequence * 3000
    return {
        id: `possession-${sequence}`,
        team: 'A',
        rod: 'attack',
        startMs,
        endMs: startMs + 2000,
        releaseType: 'shot',
        isRestart: false,
        tempoStartMs: startMs,
        lastStationaryAtMs: null,
        startPosition: { x: 0.69, y: 0.2 },
        releasePosition: { x: 0.69, y: 0.5 },
        releaseVelocityMps: { x: 10, y: 0 },
        endPosition: { x: 1, y: 0.5 },
        trackedFraction: 1,
    }
})

export const goalFactory = Factory.define<Goal>(({ sequence }) => ({
    id: `goal-${sequence}`,
    tMs: sequence * 10_000,
    team: 'A',
    type: 'normal',
    source: 'detected',
    state: 'confirmed',
    isOwnGoal: false,
    confidence: 0.9,
    possessionId: null,
}))
