import { useEffect, useState } from 'react'
import type { ErrorCode } from '@/services/appError'
import { findErrorCode, useAnalyzeSetMutation, useCancelAnalysisMutation } from '@/store'
import type { GameSet } from '@/types'

export type AnalysisPhase =
    | { name: 'running' | 'complete' | 'cancelled' }
    | { name: 'failed'; cause: ErrorCode | 'ballNotFound' }

export interface AnalysisJob {
    phase: AnalysisPhase
    start: () => void
    cancel: () => void
}

/** Analyzes `set` on mount, unless it has failed before: that waits for the user's choice. */
export function useAnalysisJob(set: GameSet): AnalysisJob {
    const [analyzeSet, { data, error, isLoading }] = useAnalyzeSetMutation()
    const [cancelAnalysis] = useCancelAnalysisMutation()
    const [{ id, status, failureReason }] = useState(set)
    const shouldStart = status === 'calibrating' || status === 'analyzing'

    useEffect(() => {
        if (shouldStart) void analyzeSet(id)
    }, [analyzeSet, id, shouldStart])

    function getPhase(): AnalysisPhase {
        if (isLoading) return { name: 'running' }
        if (error) return { name: 'failed', cause: findErrorCode(error) ?? 'writeFailed' }
        if (!data && shouldStart) return { name: 'running' }
        const outcome = data ?? { status, failureReason }
        if (outcome.failureReason) return { name: 'failed', cause: outcome.failureReason }
        return { name: outcome.status === 'calibrating' ? 'cancelled' : 'complete' }
    }

    return {
        phase: getPhase(),
        start: () => analyzeSet(id),
        cancel: () => cancelAnalysis(id),
    }
}
