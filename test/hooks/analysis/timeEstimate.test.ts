import { estimateRemainingMs, formatRemainingTime } from '@/hooks/analysis/timeEstimate'

test('the estimate extrapolates the throughput', () => {
    expect(estimateRemainingMs({ frameCount: 1000, durationMs: 2000 }, 3000)).toBe(6000)
})

test('there is no estimate within the first second', () => {
    expect(estimateRemainingMs({ frameCount: 1000, durationMs: 999 }, 3000)).toBeNull()
})

test('more frames than estimated leave no time', () => {
    expect(estimateRemainingMs({ frameCount: 1000, durationMs: 2000 }, -5)).toBe(0)
})

test.each([
    [1500, 'almost done'],
    [11_200, 'about 12 s left'],
    [41_000, 'about 45 s left'],
    [56_000, 'about 1 min left'],
    [400_000, 'about 7 min left'],
])('%i ms reads "%s"', (remainingMs, expected) => {
    expect(formatRemainingTime(remainingMs)).toBe(expected)
})
