import sortBy from 'lodash/sortBy'
import sumBy from 'lodash/sumBy'
import { isSmallSample, MIN_DIFFERENCE_STRENGTH } from './significance'
import type { Rate } from './summaries/rates'

/** A favorite leads the next option by this share of all attempts: 60 to 40 for two options. */
const MIN_LEAD_SHARE = 0.2

/** How a player's attempts divide between some options. */
export interface Habit<Option extends string> {
    /** `rate` is the option's successes of its attempts. */
    options: { name: Option; rate: Rate }[]
    total: number
    /** Null unless one option clearly leads. */
    favorite: Option | null
}

export function findHabit<Option extends string>(
    names: readonly Option[],
    rates: Record<Option, Rate>,
): Habit<Option> {
    const options = names.map(name => ({ name, rate: rates[name] }))
    const total = sumBy(options, ({ rate }) => rate.total)
    const [first, second] = sortBy(options, ({ rate }) => -rate.total)
    const lead = first.rate.total - second.rate.total
    // The standard error of the lead if the two options were equally likely.
    const standardError = Math.sqrt(first.rate.total + second.rate.total)
    const isFavorite =
        !isSmallSample({ total }) &&
        lead / total >= MIN_LEAD_SHARE &&
        lead / standardError >= MIN_DIFFERENCE_STRENGTH
    return { options, total, favorite: isFavorite ? first.name : null }
}
