import type { Counts } from '@/statistics/counts/types'
import type { ByRod } from '@/types'
import { getConversion } from './attack'
import { getClearances } from './defense'
import { getPassSuccess } from './midfield'
import { mapRods } from './possession'
import { getRatio, getTotal } from './rates'
import { findReadableScopes, summarizeTempo } from './tempo'

/** A team's headline figures. A ratio or a time without samples is null. */
export interface RodStats {
    possessions: ByRod<number>
    attackConversion: number | null
    midfieldPasses: number
    midfieldPassAttempts: number
    midfieldDirectGoals: number
    clearancesToMid: number
    clearancesToAttack: number
    clearancesIntercepted: number
    /** Over all of the team's samples, as is `tempoIqrMs`. */
    tempoMedianMs: number | null
    tempoIqrMs: number | null
    /** The tempo of the attack shots, of the midfield passes or of all samples is readable. */
    regularityFlag: boolean
}

export function getRodStats(counts: Counts): RodStats {
    const passSuccess = getPassSuccess(counts)
    const clearances = getClearances(counts)
    const { quartiles } = summarizeTempo(counts, 'all')
    return {
        possessions: mapRods(rod => getTotal(counts, rod, 'possessions')),
        attackConversion: getRatio(getConversion(counts)),
        midfieldPasses: passSuccess.count,
        midfieldPassAttempts: passSuccess.total,
        midfieldDirectGoals: getTotal(counts, 'midfield', 'goals'),
        clearancesToMid: clearances.toMidfield,
        clearancesToAttack: clearances.toAttack,
        clearancesIntercepted: clearances.intercepted,
        tempoMedianMs: quartiles && Math.round(quartiles.medianMs),
        // Rounding down keeps a readable spread below its threshold.
        tempoIqrMs: quartiles && Math.floor(quartiles.iqrMs),
        regularityFlag: findReadableScopes(counts).length > 0,
    }
}
