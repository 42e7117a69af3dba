import { type Counts, getRatio, type Rate } from '@/statistics'
import { formatCount, formatCountOfTotal, formatInteger, formatPercent } from '@/utils/formatNumber'

export interface FigureValue {
    text: string
    /** The counts behind `text`. */
    detail?: string
    /** A ratio fills its bar at 1. An amount fills it at the largest amount of its group. */
    scale: 'ratio' | 'amount'
    magnitude: number
}

export interface FigureLabel {
    label: string
    /** Shown when the figure is tapped. */
    explanation: string
}

export interface Figure extends FigureLabel {
    getValue: (counts: Counts) => FigureValue
    /** Drawn in gray, for a ball that did not stay with the subject. */
    isNeutral?: boolean
    /** Stays in a list that leaves out its zeros. */
    isKeptAtZero?: boolean
}

export function createRateValue(rate: Rate): FigureValue {
    return {
        text: formatPercent(rate.count, rate.total),
        detail: formatCountOfTotal(rate.count, rate.total),
        scale: 'ratio',
        magnitude: getRatio(rate) ?? 0,
    }
}

export function createCountValue(count: number, detail?: string): FigureValue {
    return { text: formatInteger(count), detail, scale: 'amount', magnitude: count }
}

/** A number of goals, with the number of shots that they took. */
export function createGoalsValue(goalsOfShots: Rate): FigureValue {
    return createCountValue(goalsOfShots.count, formatCount(goalsOfShots.total, 'shot'))
}

/** "33%, 3 of 9", for the screen reader. */
export function describeValue({ text, detail }: Pick<FigureValue, 'text' | 'detail'>): string {
    return detail === undefined ? text : `${text}, ${detail}`
}
