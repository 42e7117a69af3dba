/** The rate of the first moments is no guide, because decoding is still starting up. */
const MIN_MEASURED_MS = 1000

/** The frames processed while the app was in the foreground, and the time that they took. */
export interface Throughput {
    frameCount: number
    durationMs: number
}

/** Returns null until `throughput` has been measured for long enough. */
export function estimateRemainingMs(
    { frameCount, durationMs }: Throughput,
    remainingFrameCount: number,
): number | null {
    if (durationMs < MIN_MEASURED_MS || frameCount <= 0) return null
    return (Math.max(0, remainingFrameCount) * durationMs) / frameCount
}

/** Rounds more coarsely for a longer time, so that the text does not flicker. */
export function formatRemainingTime(remainingMs: number): string {
    const seconds = Math.ceil(remainingMs / 1000)
    if (seconds <= 2) return 'almost done'
    if (seconds <= 15) return `about ${seconds} s left`
    if (seconds <= 55) return `about ${Math.ceil(seconds / 5) * 5} s left`
    return `about ${Math.round(seconds / 60)} min left`
}
