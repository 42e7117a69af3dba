import { quantileSorted } from 'd3-array'
import { getRodCounts } from '@/statistics/counts/pooling'
import type { Counts } from '@/statistics/counts/types'
import { RODS } from '@/types'
import type { Rate } from './rates'

/** Fewer samples can lie close together by chance. */
export const MIN_TEMPO_SAMPLE_COUNT = 8
/** About a defender's reaction time: within it, the release can be timed without being seen. */
export const READABLE_IQR_MS = 250

/** `all` mixes rods, which can hide a regular shooter, so each scope is judged on its own. */
export const TEMPO_SCOPES = ['attackShots', 'midfieldPasses', 'all'] as const
export type TempoScope = (typeof TEMPO_SCOPES)[number]

export type TempoState = 'tooFewSamples' | 'varied' | 'readable'

export interface Quartiles {
    lowerMs: number
    medianMs: number
    upperMs: number
    iqrMs: number
}

export interface TempoSummary {
    state: TempoState
    /** In ascending order. */
    samplesMs: number[]
    /** Null without samples. */
    quartiles: Quartiles | null
}

/** Waits below, within and above the middle half. */
export const WAIT_LENGTHS = ['quick', 'usual', 'long'] as const
export type WaitLength = (typeof WAIT_LENGTHS)[number]

const SCOPE_RODS = { attackShots: 'attack', midfieldPasses: 'midfield' } as const

/** A typed array sorts natively, without a call to a comparator for each pair. */
function sortSamples(sampleLists: (number[] | undefined)[]): number[] {
    const samplesMs = ([] as number[]).concat(...sampleLists.map(list => list ?? []))
    return Array.from(new Float64Array(samplesMs).sort())
}

function getSamples(counts: Counts, scope: TempoScope): number[] {
    if (scope !== 'all') {
        const { succeeded, failed } = getRodCounts(counts, SCOPE_RODS[scope]).samples
        return sortSamples([succeeded, failed])
    }
    return sortSamples(
        RODS.flatMap(rod => {
            const { succeeded, failed, other } = getRodCounts(counts, rod).samples
            return [succeeded, failed, other]
        }),
    )
}

function getQuartiles(sortedMs: number[]): Quartiles | null {
    const lowerMs = quantileSorted(sortedMs, 0.25)
    const medianMs = quantileSorted(sortedMs, 0.5)
    const upperMs = quantileSorted(sortedMs, 0.75)
    if (lowerMs === undefined || medianMs === undefined || upperMs === undefined) {
        return null
    }
    return { lowerMs, medianMs, upperMs, iqrMs: upperMs - lowerMs }
}

export function summarizeTempo(counts: Counts, scope: TempoScope): TempoSummary {
    const samplesMs = getSamples(counts, scope)
    const quartiles = getQuartiles(samplesMs)
    if (!quartiles || samplesMs.length < MIN_TEMPO_SAMPLE_COUNT) {
        return { state: 'tooFewSamples', samplesMs, quartiles }
    }
    const state = quartiles.iqrMs < READABLE_IQR_MS ? 'readable' : 'varied'
    return { state, samplesMs, quartiles }
}

/** The scopes that raise the regularity warning. */
export function findReadableScopes(counts: Counts): TempoScope[] {
    return TEMPO_SCOPES.filter(scope => summarizeTempo(counts, scope).state === 'readable')
}

/** The median time for which the ball lay still before an attack shot. */
export function getUsualHoldMs(counts: Counts): number | null {
    const holdsMs = sortSamples([getRodCounts(counts, 'attack').samples.holds])
    return quantileSorted(holdsMs, 0.5) ?? null
}

function getWaitLength(waitMs: number, { lowerMs, upperMs }: Quartiles): WaitLength {
    if (waitMs < lowerMs) {
        return 'quick'
    }
    return waitMs > upperMs ? 'long' : 'usual'
}

/** Goals of attack shots, or completions of midfield passes, by the wait before them. */
export function getSuccessByWait(
    counts: Counts,
    scope: Exclude<TempoScope, 'all'>,
    quartiles: Quartiles,
): Record<WaitLength, Rate> {
    const { succeeded = [], failed = [] } = getRodCounts(counts, SCOPE_RODS[scope]).samples
    const rates = {
        quick: { count: 0, total: 0 },
        usual: { count: 0, total: 0 },
        long: { count: 0, total: 0 },
    }
    for (const waitMs of succeeded) {
        const rate = rates[getWaitLength(waitMs, quartiles)]
        rate.count += 1
        rate.total += 1
    }
    for (const waitMs of failed) {
        rates[getWaitLength(waitMs, quartiles)].total += 1
    }
    return rates
}
