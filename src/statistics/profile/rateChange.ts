import { getLeadStrength, isSmallSample, MIN_DIFFERENCE_STRENGTH } from '@/statistics/significance'
import type { Rate } from '@/statistics/summaries/rates'

export interface RateChange {
    /** The difference of the two rounded percentages, so that it matches the figures shown. */
    points: number
    /** `unclear` when chance can explain the difference. */
    direction: 'up' | 'down' | 'unclear'
}

function getPercentage({ count, total }: Rate): number {
    return Math.round((100 * count) / total)
}

/** Returns null if either rate is a small sample. */
export function compareRates(rate: Rate, baseline: Rate): RateChange | null {
    if (isSmallSample(rate) || isSmallSample(baseline)) return null
    const points = getPercentage(rate) - getPercentage(baseline)
    const strength = getLeadStrength(rate, baseline)
    if (Math.abs(strength) < MIN_DIFFERENCE_STRENGTH) return { points, direction: 'unclear' }
    return { points, direction: strength > 0 ? 'up' : 'down' }
}
