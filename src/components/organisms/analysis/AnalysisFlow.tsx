import type { JSX } from 'react'
import { ConfirmDialog } from '@/components/molecules/ConfirmDialog'
import { SetRedirect } from '@/components/organisms/SetRedirect'
import { useAnalysisJob } from '@/hooks/analysis/useAnalysisJob'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { useToggle } from '@/hooks/useToggle'
import type { SetDetail } from '@/services/data/sets/loadSetDetail'
import { AnalysisFailure } from './AnalysisFailure'
import { AnalysisProgress } from './AnalysisProgress'
import { BallHintPicker } from './BallHintPicker'

/** Long enough to see that the ring has closed. */
const COMPLETION_DELAY_MS = 700

export interface AnalysisFlowProps {
    detail: SetDetail
}

/** Runs a set's analysis and shows its progress or failure. */
export function AnalysisFlow({ detail }: AnalysisFlowProps): JSX.Element {
    const { set, video } = detail
    const { phase, start, cancel } = useAnalysisJob(set)
    const guard = useLeaveGuard(phase.name === 'running')
    const ballHint = useToggle()

    function analyzeWithHint(): void {
        ballHint.close()
        start()
    }

    function stopAndLeave(): void {
        cancel()
        guard.leave()
    }

    if (video === null) return <SetRedirect setId={set.id} status="done" />
    if (set.corners === null) return <SetRedirect setId={set.id} status="calibrating" />
    if (ballHint.isOpen) {
        return (
            <BallHintPicker
                set={set}
                corners={set.corners}
                video={video}
                onSaved={analyzeWithHint}
                onClose={ballHint.close}
            />
        )
    }
    if (phase.name === 'failed') {
        return (
            <AnalysisFailure
                title="Analysis"
                detail={detail}
                cause={phase.cause}
                onRetry={start}
                onShowBall={ballHint.open}
            />
        )
    }
    const isComplete = phase.name === 'complete'
    return (
        <>
            <AnalysisProgress set={set} fps={video.fps} isComplete={isComplete} onCancel={cancel} />
            {isComplete && (
                <SetRedirect setId={set.id} status="review" delayMs={COMPLETION_DELAY_MS} />
            )}
            {phase.name === 'cancelled' && <SetRedirect setId={set.id} status="calibrating" />}
            {guard.isAsking && (
                <ConfirmDialog
                    title="Stop analyzing?"
                    message="The video and the corners stay, so you can analyze this set later."
                    confirmLabel="Stop"
                    cancelLabel="Keep going"
                    onConfirm={stopAndLeave}
                    onCancel={guard.stay}
                />
            )}
        </>
    )
}
