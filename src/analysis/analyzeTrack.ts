import type { Goal, Possession, TimeRange, TrackingCoverage } from '@/types'
import { findBreaks } from './breaks'
import { computeCoverage } from './coverage'
import { findEvents } from './events'
import type { Track } from './track'

/** Raise it when the same track would give other events. Each set stores it. */
export const ANALYSIS_VERSION = 1

/** With the ball seen in fewer of the frames in play, the statistics would mislead. */
export const MIN_COVERAGE = 0.4

export interface AnalysisOptions {
    createId: () => string
}

export interface TrackAnalysis {
    /** A failed analysis still holds whatever events were found. */
    status: 'analyzed' | 'failed'
    possessions: Possession[]
    /** Pending candidates in time order. */
    goals: Goal[]
    breaks: TimeRange[]
    coverage: TrackingCoverage
}

export function analyzeTrack(track: Track, { createId }: AnalysisOptions): TrackAnalysis {
    const coverage = computeCoverage(track, { startMs: -Infinity, endMs: Infinity })
    return {
        status: coverage.overall >= MIN_COVERAGE ? 'analyzed' : 'failed',
        ...findEvents(track, createId),
        breaks: findBreaks(track),
        coverage,
    }
}
