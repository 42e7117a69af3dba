import type { BallOrigin } from '@/statistics/events/types'
import type { ByRod } from '@/types'

/** Raise it with any change to `Counts` or to a definition, so that cached counts are rebuilt. */
export const STATISTICS_VERSION = 3

/** The attacker holds the midfield and attack rods, the defender the goalie and defense rods. */
export type Role = 'attack' | 'defense'
export type ByRole<T> = Record<Role, T>

/** Counts by name. A missing name is zero. */
export type Tally<Name extends string> = Partial<Record<Name, number>>

/** As the shooting player sees the goal from their side of the table. */
export const GOAL_PARTS = ['near', 'middle', 'far'] as const
export type GoalPart = (typeof GOAL_PARTS)[number]

export const PASS_ROUTES = ['wall', 'lane'] as const
export type PassRoute = (typeof PASS_ROUTES)[number]

/** Where a released ball was next controlled. */
export type Destination =
    | 'ownGoalie'
    | 'ownDefense'
    | 'ownMidfield'
    | 'ownAttack'
    | 'opposingGoalie'
    | 'opposingDefense'
    | 'opposingMidfield'
    | 'opposingAttack'
    | 'deadBall'

export type TotalName =
    | 'possessions'
    | 'heldMs'
    | 'shots'
    | 'goals'
    // Attack rod. It also carries the team's goals that belong to no rod.
    | 'blockedShots'
    | 'lostWithoutShot'
    | `${GoalPart}Shots`
    | `${GoalPart}Goals`
    | 'opposingOwnGoals'
    | 'unattributedGoals'
    // Midfield rod.
    | `${PassRoute}Passes`
    | `${PassRoute}Completions`
    | 'goalsAfterPass'
    | 'passesFaced'
    | 'passesIntercepted'
    // Defense rod.
    | 'shotsFaced'
    | 'shotsStopped'

/**
 * Durations in milliseconds. `succeeded` and `failed` are the waits before an attack rod's shots
 * and a midfield rod's pass attempts, `other` the remaining waits, `holds` the attack shots' holds.
 */
export type SampleName = 'succeeded' | 'failed' | 'other' | 'holds'

/** A shot or pass in whole percent of the table, for a team that attacks toward x = 100. */
export type MapMark = [fromX: number, fromY: number, toX: number, toY: number, isSuccess: 0 | 1]

export interface RodCounts {
    totals: Tally<TotalName>
    origins: Tally<BallOrigin>
    /** Where the possessions with the outcome `lost` went. */
    losses: Tally<Destination>
    /** Where a midfield rod's pass attempts and a back rod's forward releases went. */
    destinations: Tally<Destination>
    samples: Partial<Record<SampleName, number[]>>
    /** An attack rod's shots or a midfield rod's pass attempts. */
    marks: MapMark[]
}

/**
 * Plain JSON that pools by addition and concatenation, for a role, a team, a match or a player.
 * A rod is missing when the subject never held it in a tracked set.
 */
export type Counts = Partial<ByRod<RodCounts>>
