import type { Rate } from './summaries/rates'

/** With fewer attempts, one ball moves a rate by 20 points or more. */
export const MIN_FINDING_SAMPLE_COUNT = 6
/** In standard errors. Chance exceeds it, in either direction, about one time in ten. */
export const MIN_DIFFERENCE_STRENGTH = 1.64

export function isSmallSample({ total }: Pick<Rate, 'total'>): boolean {
    return total < MIN_FINDING_SAMPLE_COUNT
}

/** By how many standard errors `rate` exceeds `comparedRate`. Both need a total above zero. */
export function getLeadStrength(rate: Rate, comparedRate: Rate): number {
    const gap = rate.count / rate.total - comparedRate.count / comparedRate.total
    const pooledRatio = (rate.count + comparedRate.count) / (rate.total + comparedRate.total)
    const variance = pooledRatio * (1 - pooledRatio) * (1 / rate.total + 1 / comparedRate.total)
    return gap === 0 ? 0 : gap / Math.sqrt(variance)
}
