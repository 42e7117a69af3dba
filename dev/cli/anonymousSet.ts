import { ANALYSIS_VERSION, type TrackAnalysis } from '@/analysis'
import type { GameSet, TeamColor, TeamSlot } from '@/types'

function createTeam(color: TeamColor): TeamSlot {
    return { color, segments: [{ attackPlayerId: color, defensePlayerId: color, startMs: null }] }
}

/** Returns a singles set that spans the video, as the statistics are derived for a set. */
export function createAnonymousSet(
    { coverage, breaks }: TrackAnalysis,
    durationMs: number,
): GameSet {
    return {
        id: 'anonymous',
        competitionId: null,
        format: '1v1',
        cameraPosition: 'overhead',
        goalsPerLeg: null,
        teams: { A: createTeam('red'), B: createTeam('blue') },
        startMs: 0,
        endMs: durationMs,
        recordedAt: 0,
        status: 'review',
        recordingId: null,
        corners: null,
        calibrationMs: 0,
        ballHint: null,
        failureReason: null,
        score: { A: 0, B: 0 },
        analysisVersion: ANALYSIS_VERSION,
        coverage,
        breaks,
    }
}
