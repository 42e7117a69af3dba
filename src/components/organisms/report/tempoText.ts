import { type Quartiles, READABLE_IQR_MS, type TempoScope, type TempoSummary } from '@/statistics'
import { formatCount } from '@/utils/formatNumber'
import { formatSeconds, type Statement } from './reportText'

interface ScopeText {
    label: string
    shortLabel: string
    /** The singular and plural of what one sample is. */
    units: [string, string]
    habit: string
    advice: string
}

export const TEMPO_SCOPE_TEXTS: Record<TempoScope, ScopeText> = {
    attackShots: {
        label: 'Attack shots',
        shortLabel: 'Shots',
        units: ['shot', 'shots'],
        habit: 'Shot tempo',
        advice: 'The defender can time the shot. Mix in quick shots and long waits.',
    },
    midfieldPasses: {
        label: 'Midfield passes',
        shortLabel: 'Passes',
        units: ['pass', 'passes'],
        habit: 'Pass tempo',
        advice: 'The opposing midfield can time the pass. Mix in quick passes and long waits.',
    },
    all: {
        label: 'All',
        shortLabel: 'All',
        units: ['ball', 'balls'],
        habit: 'Overall tempo',
        advice: 'The opponent can time the release on any rod. Vary how long the ball is held.',
    },
}

export function formatSampleCount(scope: TempoScope, sampleCount: number): string {
    return formatCount(sampleCount, ...TEMPO_SCOPE_TEXTS[scope].units)
}

/** The bounds of the middle half, with a second decimal where one would not tell them apart. */
export function formatQuartiles({ lowerMs, upperMs, iqrMs }: Quartiles): [string, string] {
    const format = (durationMs: number): string =>
        iqrMs < READABLE_IQR_MS ? `${(durationMs / 1000).toFixed(2)} s` : formatSeconds(durationMs)
    return [format(lowerMs), format(upperMs)]
}

export function describeMiddleHalf(
    scope: TempoScope,
    sampleCount: number,
    quartiles: Quartiles,
): string {
    return `Half of ${formatSampleCount(scope, sampleCount)} came after ${formatQuartiles(quartiles).join(' to ')}.`
}

export function describeReadableTempo(scope: TempoScope, tempo: TempoSummary): Statement {
    const { habit, advice } = TEMPO_SCOPE_TEXTS[scope]
    const samples = formatSampleCount(scope, tempo.samplesMs.length)
    return {
        title: `${habit} is readable`,
        message: `About ${formatSeconds(tempo.quartiles?.medianMs)} over ${samples}, with little change. ${advice}`,
    }
}
