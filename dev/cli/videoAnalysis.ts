import { randomUUID } from 'node:crypto'
import { analyzeTrack, Track, type TrackAnalysis, type TrackFrame } from '@/analysis'
import type { BallTracker, VideoInfo } from '@/services/device/ballTracker'
import type { AttributedGoal, DerivedPossession, RodStats } from '@/statistics'
// The index would also load lodash and dayjs, which slows the start-up.
import { deriveSetStatistics } from '@/statistics/deriveSetStatistics'
import type { BySide, Calibration, Corners, Rod } from '@/types'
import { createAnonymousSet } from './anonymousSet'

interface TrackPoint extends Omit<TrackFrame, 'tableActivity'> {
    /** The 0-based index of the decoded frame. */
    frame: number
}

interface GoalSummary extends Pick<
    AttributedGoal,
    'tMs' | 'team' | 'type' | 'isOwnGoal' | 'confidence'
> {
    /** The rod of the possession that sent the ball in. */
    rod: Rod | null
}

type PossessionSummary = Pick<
    DerivedPossession,
    'team' | 'rod' | 'startMs' | 'endMs' | 'releaseType' | 'outcome' | 'targetRod'
>

/** The output file of `npm run analyze`. Every candidate counts as a goal. */
export interface VideoAnalysis extends Pick<TrackAnalysis, 'status' | 'coverage'> {
    fps: number
    durationMs: number
    corners: Corners
    track: TrackPoint[]
    goals: GoalSummary[]
    possessions: PossessionSummary[]
    stats: BySide<RodStats>
}

function listTrackPoints(track: Track): TrackPoint[] {
    return track
        .listFrames()
        .map(({ tableActivity, ...point }, frame) => ({ frame, ...point }))
        .filter(point => point.confidence > 0)
}

export function summarizeTrack(track: Track, video: VideoInfo, corners: Corners): VideoAnalysis {
    const analysis = analyzeTrack(track, { createId: randomUUID })
    const statistics = deriveSetStatistics(
        { ...analysis, set: createAnonymousSet(analysis, video.durationMs) },
        { includePending: true },
    )
    return {
        status: analysis.status,
        coverage: analysis.coverage,
        fps: video.fps,
        durationMs: video.durationMs,
        corners,
        track: listTrackPoints(track),
        goals: statistics.goals.map(({ tMs, team, type, possession, isOwnGoal, confidence }) => ({
            tMs,
            team,
            type,
            rod: possession?.rod ?? null,
            isOwnGoal,
            confidence,
        })),
        possessions: statistics.possessions.map(
            ({ team, rod, startMs, endMs, releaseType, outcome, targetRod }) => ({
                team,
                rod,
                startMs,
                endMs,
                releaseType,
                outcome,
                targetRod,
            }),
        ),
        stats: statistics.rodStats,
    }
}

/** Runs the app's analysis on the whole video, calibrated on its first frame. */
export async function analyzeVideo(
    tracker: BallTracker,
    videoPath: string,
    video: VideoInfo,
    calibration: Calibration,
): Promise<VideoAnalysis> {
    const buffer = await tracker.start(videoPath, calibration, {
        startMs: 0,
        endMs: Math.ceil(video.durationMs),
        calibrationMs: 0,
        ballHint: null,
    })
    return summarizeTrack(Track.fromBuffer(buffer), video, calibration.corners)
}
