import { Factory } from 'fishery'
import type { BySide, Corners, GameSet, Recording, SetSetup, TeamSlot } from '@/types'

export const CORNERS: Corners = [
    { x: 0.1, y: 0.1 },
    { x: 0.9, y: 0.1 },
    { x: 0.9, y: 0.9 },
    { x: 0.1, y: 0.9 },
]

/** One id makes a singles team; two are the attacker and the defender. */
export function buildTeams(playerIdsOfA: string[], playerIdsOfB: string[]): BySide<TeamSlot> {
    const buildSegments = ([attackId, defenseId = attackId]: string[]): TeamSlot['segments'] => [
        { startMs: null, attackPlayerId: attackId, defensePlayerId: defenseId },
    ]
    return {
        A: { color: 'red', segments: buildSegments(playerIdsOfA) },
        B: { color: 'blue', segments: buildSegments(playerIdsOfB) },
    }
}

export const setupFactory = Factory.define<SetSetup>(() => ({
    competitionId: null,
    format: '1v1',
    cameraPosition: 'overhead',
    goalsPerLeg: null,
    teams: buildTeams(['player-a'], ['player-b']),
}))

/** By default a done and tracked singles set. */
export const gameSetFactory = Factory.define<GameSet>(({ sequence }) => ({
    ...setupFactory.build(),
    id: `set-${sequence}`,
    recordedAt: Date.UTC(2026, 0, 1) + sequence * 600_000,
    status: 'done',
    recordingId: null,
    startMs: 0,
    endMs: 300_000,
    corners: CORNERS,
    calibrationMs: 0,
    ballHint: null,
    failureReason: null,
    score: { A: 0, B: 0 },
    analysisVersion: 1,
    coverage: {
        overall: 1,
        rods: {
            A: { goalie: 1, defense: 1, midfield: 1, attack: 1 },
            B: { goalie: 1, defense: 1, midfield: 1, attack: 1 },
        },
    },
    breaks: [],
}))

export const recordingFactory = Factory.define<Recording>(({ sequence }) => ({
    id: `recording-${sequence}`,
    fileName: `recording-${sequence}.mp4`,
    durationMs: 300_000,
    fps: 60,
    widthPx: 1920,
    heightPx: 1080,
    hasDoneSet: false,
}))
