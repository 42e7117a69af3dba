import type { DerivedPossession } from '@/statistics/events/types'
import { type ByRod, type BySide, OPPOSING_SIDE, type Point } from '@/types'
import { increment } from './pooling'
import {
    getCrossingY,
    getGoalPart,
    getPassRoute,
    getReleasePath,
    hasReached,
    isForwardRelease,
    toAttackingView,
} from './releaseGeometry'
import type { Destination, MapMark, RodCounts, SampleName } from './types'

export type TableCounts = BySide<ByRod<RodCounts>>

/** A team's goalie and defense zones end here, in its attacking view. */
const OWN_BACK_END_X = 2 / 8
const OPPOSING_BACK_START_X = 6 / 8

const OWN_DESTINATIONS: ByRod<Destination> = {
    goalie: 'ownGoalie',
    defense: 'ownDefense',
    midfield: 'ownMidfield',
    attack: 'ownAttack',
}

const OPPOSING_DESTINATIONS: ByRod<Destination> = {
    goalie: 'opposingGoalie',
    defense: 'opposingDefense',
    midfield: 'opposingMidfield',
    attack: 'opposingAttack',
}

function getDestination(possession: DerivedPossession, next: DerivedPossession): Destination {
    if (possession.targetRod === null) {
        return 'deadBall'
    }
    const destinations = next.team === possession.team ? OWN_DESTINATIONS : OPPOSING_DESTINATIONS
    return destinations[possession.targetRod]
}

function createMark(from: Point, to: Point, isSuccess: boolean): MapMark {
    return [
        Math.round(from.x * 100),
        Math.round(from.y * 100),
        Math.round(to.x * 100),
        Math.round(to.y * 100),
        isSuccess ? 1 : 0,
    ]
}

function addSample(counts: RodCounts, name: SampleName, durationMs: number): void {
    const samples = (counts.samples[name] ??= [])
    samples.push(Math.round(durationMs))
}

function getEndX(possession: DerivedPossession): number {
    return toAttackingView(possession.endPosition, possession.team).x
}

function countShot(possession: DerivedPossession, counts: RodCounts, defense: RodCounts): void {
    const isGoal = possession.outcome === 'goal'
    increment(counts.totals, 'shots')
    if (isGoal) {
        increment(counts.totals, 'goals')
    }
    if (isGoal || possession.rod === 'attack' || getEndX(possession) >= OPPOSING_BACK_START_X) {
        increment(defense.totals, 'shotsFaced')
        if (!isGoal) {
            increment(defense.totals, 'shotsStopped')
        }
    }
}

function countAttackShot(possession: DerivedPossession, counts: RodCounts): SampleName {
    const isGoal = possession.outcome === 'goal'
    const path = getReleasePath(possession)
    const goalLineY = getCrossingY(path, 1)
    const part = getGoalPart(goalLineY)
    increment(counts.totals, `${part}Shots`)
    if (isGoal) {
        increment(counts.totals, `${part}Goals`)
    } else if (!hasReached(path, 1)) {
        increment(counts.totals, 'blockedShots')
    }
    counts.marks.push(createMark(path.from, { x: 1, y: goalLineY }, isGoal))
    if (possession.tempoStartMs !== null && possession.lastStationaryAtMs !== null) {
        addSample(counts, 'holds', possession.endMs - possession.lastStationaryAtMs)
    }
    return isGoal ? 'succeeded' : 'failed'
}

/** Whether the attack rod scored from the pass at `passIndex` before another rod had the ball. */
function leadsToGoal(possessions: readonly DerivedPossession[], passIndex: number): boolean {
    const { team } = possessions[passIndex]
    let index = passIndex
    while (possessions[index].targetRod === 'attack' && possessions[index + 1].team === team) {
        index += 1
    }
    return possessions[index].outcome === 'goal'
}

function countPassAttempt(
    possession: DerivedPossession,
    destination: Destination,
    counts: RodCounts,
    opposingMidfield: RodCounts,
): SampleName {
    const isCompleted = destination === 'ownAttack'
    const path = getReleasePath(possession)
    const route = getPassRoute(path)
    increment(counts.totals, `${route}Passes`)
    increment(counts.destinations, destination)
    increment(opposingMidfield.totals, 'passesFaced')
    if (isCompleted) {
        increment(counts.totals, `${route}Completions`)
    } else if (destination === 'opposingMidfield') {
        increment(opposingMidfield.totals, 'passesIntercepted')
    }
    counts.marks.push(createMark(path.from, path.to, isCompleted))
    return isCompleted ? 'succeeded' : 'failed'
}

function isClearanceAttempt(possession: DerivedPossession, destination: Destination): boolean {
    const { releaseType, rod } = possession
    const isPassToDefense =
        rod === 'goalie' && destination === 'ownDefense' && getEndX(possession) <= OWN_BACK_END_X
    return (
        (releaseType === 'clearance' || releaseType === 'shot') &&
        destination !== 'deadBall' &&
        !isPassToDefense &&
        isForwardRelease(possession)
    )
}

/** Adds the possession at `index` to the counts of its rod and of the rods that faced it. */
export function countPossession(
    possessions: readonly DerivedPossession[],
    index: number,
    table: TableCounts,
): void {
    const possession = possessions[index]
    const { rod, releaseType, outcome } = possession
    const counts = table[possession.team][rod]
    const opponent = table[OPPOSING_SIDE[possession.team]]
    const destination = getDestination(possession, possessions[index + 1])
    let sampleName: SampleName = 'other'

    increment(counts.totals, 'possessions')
    increment(counts.totals, 'heldMs', Math.round(possession.endMs - possession.startMs))
    increment(counts.origins, possession.origin)
    if (outcome === 'lost') {
        increment(counts.losses, destination)
    }
    if (releaseType === 'shot') {
        countShot(possession, counts, opponent.defense)
    }

    if (rod === 'attack') {
        if (releaseType === 'shot') {
            sampleName = countAttackShot(possession, counts)
        } else if (outcome === 'lost') {
            increment(counts.totals, 'lostWithoutShot')
        }
    } else if (rod === 'midfield') {
        if (releaseType === 'pass' && isForwardRelease(possession)) {
            sampleName = countPassAttempt(possession, destination, counts, opponent.midfield)
            if (leadsToGoal(possessions, index)) {
                increment(counts.totals, 'goalsAfterPass')
            }
        }
    } else if (isClearanceAttempt(possession, destination)) {
        increment(counts.destinations, destination)
    }

    if (possession.tempoStartMs !== null && releaseType !== 'controlLoss') {
        addSample(counts, sampleName, possession.endMs - possession.tempoStartMs)
    }
}
