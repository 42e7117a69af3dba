import { getRodCounts } from '@/statistics/counts/pooling'
import type { Counts, GoalPart, MapMark } from '@/statistics/counts/types'
import { getRate, getTotal, type Rate } from './rates'

export interface AttackSummary {
    /** Goals of attack possessions. */
    conversion: Rate
    /** Goals of attack shots. */
    shotSuccess: Rate
    /** Blocked shots of attack shots. */
    blockedShots: Rate
    /** Of attack possessions. */
    lostWithoutShot: Rate
    /** Goals of the shots at each part. */
    goalParts: Record<GoalPart, Rate>
    marks: readonly MapMark[]
}

export function getConversion(counts: Counts): Rate {
    return getRate(counts, 'attack', 'goals', 'possessions')
}

export function summarizeAttack(counts: Counts): AttackSummary {
    return {
        conversion: getConversion(counts),
        shotSuccess: getRate(counts, 'attack', 'goals', 'shots'),
        blockedShots: getRate(counts, 'attack', 'blockedShots', 'shots'),
        lostWithoutShot: getRate(counts, 'attack', 'lostWithoutShot', 'possessions'),
        goalParts: {
            near: getRate(counts, 'attack', 'nearGoals', 'nearShots'),
            middle: getRate(counts, 'attack', 'middleGoals', 'middleShots'),
            far: getRate(counts, 'attack', 'farGoals', 'farShots'),
        },
        marks: getRodCounts(counts, 'attack').marks,
    }
}

/** The parts sum to the score. */
export interface GoalSources {
    attack: number
    midfield: number
    /** The goalie and defense rods. */
    back: number
    opposingOwnGoals: number
    unattributed: number
}

export function getGoalSources(counts: Counts): GoalSources {
    return {
        attack: getTotal(counts, 'attack', 'goals'),
        midfield: getTotal(counts, 'midfield', 'goals'),
        back: getTotal(counts, 'defense', 'goals') + getTotal(counts, 'goalie', 'goals'),
        opposingOwnGoals: getTotal(counts, 'attack', 'opposingOwnGoals'),
        unattributed: getTotal(counts, 'attack', 'unattributedGoals'),
    }
}
