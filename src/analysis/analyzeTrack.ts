import type { TimeRange, TrackingCoverage } from '@/types'
import { findBreaks } from './breaks'
import { cleanTrack } from './cleaning/cleanTrack'
import { measureCoverage } from './coverage'
import { findEvents, type TrackEvents } from './events'
import type { Track } from './track'

/** Raise it when the same track would give other events. Each set stores it. */
export const ANALYSIS_VERSION = 1

/** With the ball seen in fewer of the frames in play, the statistics would mislead. */
export const MIN_COVERAGE = 0.4

export interface AnalysisOptions {
    createId: () => string
}

export interface TrackAnalysis extends TrackEvents {
    /** A failed analysis still holds whatever events were found. */
    status: 'analyzed' | 'failed'
    breaks: TimeRange[]
    coverage: TrackingCoverage
}

export function analyzeTrack(rawTrack: Track, { createId }: AnalysisOptions): TrackAnalysis {
    const track = cleanTrack(rawTrack)
    const breaks = findBreaks(track)
    const coverage = measureCoverage(track, breaks)
    return {
        status: coverage.overall >= MIN_COVERAGE ? 'analyzed' : 'failed',
        ...findEvents(track, breaks, createId),
        breaks,
        coverage,
    }
}
