import type { JSX } from 'react'
import { Notice } from '@/components/molecules/Notice'
import { describeReadableTempo, TEMPO_SCOPE_TEXTS } from '@/components/organisms/report/tempoText'
import { MIN_TEMPO_SAMPLE_COUNT, type TempoScope, type TempoSummary } from '@/statistics'

export interface TempoStateNoticeProps {
    scope: TempoScope
    tempo: TempoSummary
}

export function TempoStateNotice({ scope, tempo }: TempoStateNoticeProps): JSX.Element {
    const { habit, units } = TEMPO_SCOPE_TEXTS[scope]
    switch (tempo.state) {
        case 'readable':
            return <Notice icon="metronome" {...describeReadableTempo(scope, tempo)} />
        case 'varied':
            return (
                <Notice
                    icon="check-circle-outline"
                    tone="success"
                    title={`${habit} is varied`}
                    message="The waits differ enough to keep the opponent guessing."
                />
            )
        case 'tooFewSamples':
            return (
                <Notice
                    icon="timer-sand"
                    tone="muted"
                    title={`${tempo.samplesMs.length} of ${MIN_TEMPO_SAMPLE_COUNT} ${units[1]} needed`}
                    message="Too few to judge the tempo. Matches and profiles add up several sets."
                />
            )
    }
}
