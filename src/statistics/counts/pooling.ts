import { type Rod, RODS } from '@/types'
import type { Counts, RodCounts, SampleName, Tally } from './types'

const SAMPLE_NAMES: readonly SampleName[] = ['succeeded', 'failed', 'other', 'holds']

export function createRodCounts(): RodCounts {
    return { totals: {}, origins: {}, losses: {}, destinations: {}, samples: {}, marks: [] }
}

const EMPTY_ROD_COUNTS = createRodCounts()

/** Reads a rod that the subject never held as empty. */
export function getRodCounts(counts: Counts, rod: Rod): Readonly<RodCounts> {
    return counts[rod] ?? EMPTY_ROD_COUNTS
}

export function increment<Name extends string>(tally: Tally<Name>, name: Name, amount = 1): void {
    tally[name] = (tally[name] ?? 0) + amount
}

function addTally<Name extends string>(target: Tally<Name>, source: Tally<Name>): void {
    for (const name in source) {
        target[name] = (target[name] ?? 0) + (source[name] ?? 0)
    }
}

function appendAll<Item>(target: Item[], source: readonly Item[]): void {
    // Spreading into push would overflow the argument limit for an already pooled source.
    for (let index = 0; index < source.length; index += 1) {
        target.push(source[index])
    }
}

function addRodCounts(target: RodCounts, source: RodCounts): void {
    addTally(target.totals, source.totals)
    addTally(target.origins, source.origins)
    addTally(target.losses, source.losses)
    addTally(target.destinations, source.destinations)
    appendAll(target.marks, source.marks)
    for (const name of SAMPLE_NAMES) {
        const samples = source.samples[name]
        if (samples) {
            appendAll((target.samples[name] ??= []), samples)
        }
    }
}

/** Pass `countsList` oldest first: a map that cannot draw every mark keeps the last ones. */
export function poolCounts(countsList: readonly Counts[]): Counts {
    const pooled: Counts = {}
    for (const rod of RODS) {
        for (const counts of countsList) {
            const source = counts[rod]
            if (source) {
                addRodCounts((pooled[rod] ??= createRodCounts()), source)
            }
        }
    }
    return pooled
}
