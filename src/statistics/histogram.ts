/** The rules allow a rod 15 s. The last bin also takes any longer wait. */
const MAX_HISTOGRAM_RANGE_MS = 15_000

export interface HistogramScale {
    rangeMs: number
    binWidthMs: number
    tickStepMs: number
}

/** Each has 15 to 20 bins, which is what a phone's width can label. */
const SCALES: readonly HistogramScale[] = [
    { rangeMs: 2000, binWidthMs: 125, tickStepMs: 500 },
    { rangeMs: 4000, binWidthMs: 250, tickStepMs: 1000 },
    { rangeMs: 6000, binWidthMs: 400, tickStepMs: 2000 },
    { rangeMs: 8000, binWidthMs: 500, tickStepMs: 2000 },
    { rangeMs: 10_000, binWidthMs: 500, tickStepMs: 2000 },
    { rangeMs: MAX_HISTOGRAM_RANGE_MS, binWidthMs: 1000, tickStepMs: 3000 },
]

/** In a large sample, the few longest waits would squeeze all the others into a corner. */
const COVERED_SHARE = 0.97

/** The smallest scale that holds each list of samples, given in ascending order. */
export function getHistogramScale(sampleLists: readonly (readonly number[])[]): HistogramScale {
    const longestMs = Math.max(
        ...sampleLists.map(
            samplesMs => samplesMs[Math.ceil(samplesMs.length * COVERED_SHARE) - 1] ?? 0,
        ),
    )
    return SCALES.find(({ rangeMs }) => longestMs < rangeMs) ?? SCALES[SCALES.length - 1]
}

export function countBins(samplesMs: readonly number[], scale: HistogramScale): number[] {
    const bins = new Array<number>(scale.rangeMs / scale.binWidthMs).fill(0)
    for (const sampleMs of samplesMs) {
        bins[Math.min(bins.length - 1, Math.floor(sampleMs / scale.binWidthMs))] += 1
    }
    return bins
}
