import {
    countBins,
    type Counts,
    findReadableScopes,
    getHistogramScale,
    getRodStats,
    getSuccessByWait,
    getUsualHoldMs,
    poolCounts,
    summarizeTempo,
    type TempoState,
} from '@/statistics'
import { countSteps, repeatSteps, type Step } from './buildRecord'

function buildShots(...waitsMs: number[]): Step[] {
    return waitsMs.map(waitMs => ['A', 'attack', 'shot', { waitMs }])
}

function getShotState(counts: Counts): TempoState {
    return summarizeTempo(counts, 'attackShots').state
}

it('quartiles interpolate linearly between samples', () => {
    const { quartiles } = summarizeTempo(countSteps(...buildShots(4000, 1000, 10_000, 2000)), 'all')
    expect(quartiles).toEqual({ lowerMs: 1750, medianMs: 3000, upperMs: 5500, iqrMs: 3750 })
})

it.each<[number, TempoState]>([
    [249, 'readable'],
    [250, 'varied'],
])('an interquartile range of %d ms is %s', (iqrMs, expected) => {
    const counts = countSteps(...repeatSteps(4, ...buildShots(1000, 1000 + iqrMs)))
    expect(getShotState(counts)).toBe(expected)
})

it.each<[number, TempoState]>([
    [0, 'tooFewSamples'],
    [7, 'tooFewSamples'],
    [8, 'readable'],
])('%d equal waits have the state %s', (sampleCount, expected) => {
    expect(getShotState(countSteps(...repeatSteps(sampleCount, ...buildShots(1200))))).toBe(
        expected,
    )
})

it.each<[string, Step]>([
    ['a loss of control', ['A', 'attack', 'controlLoss']],
    [
        'a first-time strike or a time-out',
        ['A', 'attack', 'shot', { overrides: { tempoStartMs: null } }],
    ],
])('%s gives no sample', (_name, step) => {
    expect(summarizeTempo(countSteps(step), 'all').samplesMs).toEqual([])
})

it('a serve is timed from first control', () => {
    const counts = countSteps(['A', 'midfield', 'pass', { overrides: { tempoStartMs: 400 } }])
    expect(summarizeTempo(counts, 'midfieldPasses').samplesMs).toEqual([600])
})

it('a regular shooter raises the flag although the team as a whole is varied', () => {
    const passes = [2000, 3000, 4000, 5000, 6000, 7000, 8000, 9000].map((waitMs): Step => [
        'A',
        'midfield',
        'pass',
        { waitMs },
    ])
    const counts = countSteps(...passes, ...repeatSteps(8, ...buildShots(1200)))
    expect(findReadableScopes(counts)).toEqual(['attackShots'])
    expect(getRodStats(counts).regularityFlag).toBe(true)
})

it('pooled sets are judged on their raw samples', () => {
    const counts = countSteps(...buildShots(1200, 1210, 1220, 1230))
    expect(getShotState(poolCounts([counts, counts]))).toBe('readable')
})

it('the hold runs from the last standstill to the shot', () => {
    const counts = countSteps(['A', 'attack', 'shot', { overrides: { lastStationaryAtMs: 700 } }])
    expect(getUsualHoldMs(counts)).toBe(300)
})

it('waits are quick below the middle half and long above it', () => {
    const counts = countSteps(
        ['A', 'attack', 'shot', { waitMs: 500, goal: {} }],
        ...buildShots(1000, 2000, 3000, 9000),
    )
    const quartiles = { lowerMs: 1000, medianMs: 2000, upperMs: 3000, iqrMs: 2000 }
    expect(getSuccessByWait(counts, 'attackShots', quartiles)).toEqual({
        quick: { count: 1, total: 1 },
        usual: { count: 0, total: 3 },
        long: { count: 0, total: 1 },
    })
})

describe('the histogram', () => {
    it.each([
        [1300, 2000],
        [5200, 6000],
        [40_000, 15_000],
    ])('of a longest wait of %d ms spans %d ms', (longestMs, expectedMs) => {
        expect(getHistogramScale([[], [900, longestMs]]).rangeMs).toBe(expectedMs)
    })

    it('does not stretch for one outlier among many waits', () => {
        const samplesMs = [...new Array<number>(99).fill(1500), 14_000]
        expect(getHistogramScale([samplesMs]).rangeMs).toBe(2000)
    })

    it('puts waits beyond its range into the last bin', () => {
        const scale = { rangeMs: 3000, binWidthMs: 1000, tickStepMs: 1000 }
        expect(countBins([0, 999, 1000, 3000, 40_000], scale)).toEqual([2, 1, 2])
    })
})
