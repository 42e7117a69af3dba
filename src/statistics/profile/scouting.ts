import sortBy from 'lodash/sortBy'
import sumBy from 'lodash/sumBy'
import {
    GOAL_PARTS,
    PASS_ROUTES,
    type Counts,
    type GoalPart,
    type PassRoute,
} from '../counts/types'
import { isSmallSample } from '../findings'
import { summarizeAttack } from '../summaries/attack'
import { summarizeMidfield } from '../summaries/midfield'
import type { Rate } from '../summaries/rates'
import { summarizeTempo, type TempoSummary } from '../summaries/tempo'
import { MIN_DIFFERENCE_STRENGTH } from './rateChange'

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

export interface Scouting {
    shots: Habit<GoalPart>
    passes: Habit<PassRoute>
    shotTempo: TempoSummary
    passTempo: TempoSummary
}

function findHabit<Option extends string>(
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

export function buildScouting(counts: Counts): Scouting {
    return {
        shots: findHabit(GOAL_PARTS, summarizeAttack(counts).goalParts),
        passes: findHabit(PASS_ROUTES, summarizeMidfield(counts).routes),
        shotTempo: summarizeTempo(counts, 'attackShots'),
        passTempo: summarizeTempo(counts, 'midfieldPasses'),
    }
}
