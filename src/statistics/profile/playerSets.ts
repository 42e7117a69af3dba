import {
    type CachedInterval,
    decodeCounts,
    decodeTeamCounts,
} from '@/statistics/counts/cachedIntervals'
import { poolCounts } from '@/statistics/counts/pooling'
import type { Counts } from '@/statistics/counts/types'
import { getIntervalLineup } from '@/statistics/lineups'
import {
    type GameSet,
    type Lineup,
    OPPOSING_SIDE,
    type SetFormat,
    type Side,
    type TeamSlot,
} from '@/types'

/** The goals of a player's team and of the opposing team. */
export interface GoalBalance {
    scored: number
    conceded: number
}

/** A lineup interval in which the player was at the table. */
export interface Appearance {
    opponentIds: string[]
    goals: GoalBalance
    /** Only the rods that the player held. Empty in an untracked set. */
    counts: Counts
}

/** A done set from the view of one of its players. */
export interface PlayerSet {
    id: string
    recordedAt: number
    format: SetFormat
    team: TeamSlot
    opposingTeam: TeamSlot
    /** The final score, which in a relay includes the legs of the other players. */
    score: GoalBalance
    /** Empty for a relay that ended before the player's leg. */
    appearances: Appearance[]
}

export interface SetWithIntervals extends Pick<
    GameSet,
    'id' | 'recordedAt' | 'format' | 'teams' | 'score'
> {
    intervals: readonly CachedInterval[]
}

function hasPlayer(lineup: Lineup, playerId: string): boolean {
    return lineup.attackPlayerId === playerId || lineup.defensePlayerId === playerId
}

function decodeHeldRods(
    interval: CachedInterval,
    side: Side,
    lineup: Lineup,
    playerId: string,
): Counts {
    if (lineup.attackPlayerId === lineup.defensePlayerId) return decodeTeamCounts(interval, side)
    return decodeCounts(interval, side, lineup.attackPlayerId === playerId ? 'attack' : 'defense')
}

function getGoalBalance(score: GameSet['score'], side: Side): GoalBalance {
    return { scored: score[side], conceded: score[OPPOSING_SIDE[side]] }
}

/** `playerId` must be in one of the lineups of `set`. */
export function createPlayerSet(set: SetWithIntervals, playerId: string): PlayerSet {
    const side = set.teams.A.segments.some(lineup => hasPlayer(lineup, playerId)) ? 'A' : 'B'
    const opposingSide = OPPOSING_SIDE[side]
    const appearances: Appearance[] = []
    for (const interval of set.intervals) {
        const lineup = getIntervalLineup(set, interval, side)
        if (hasPlayer(lineup, playerId)) {
            const { attackPlayerId, defensePlayerId } = getIntervalLineup(
                set,
                interval,
                opposingSide,
            )
            appearances.push({
                opponentIds:
                    attackPlayerId === defensePlayerId
                        ? [attackPlayerId]
                        : [attackPlayerId, defensePlayerId],
                goals: getGoalBalance(interval.score, side),
                counts: decodeHeldRods(interval, side, lineup, playerId),
            })
        }
    }
    return {
        id: set.id,
        recordedAt: set.recordedAt,
        format: set.format,
        team: set.teams[side],
        opposingTeam: set.teams[opposingSide],
        score: getGoalBalance(set.score, side),
        appearances,
    }
}

/** Reduces each set to the appearances that `isSelected` accepts, and drops a set without any. */
export function selectAppearances(
    sets: readonly PlayerSet[],
    isSelected: (appearance: Appearance) => boolean,
): PlayerSet[] {
    return sets
        .map(set => ({ ...set, appearances: set.appearances.filter(isSelected) }))
        .filter(set => set.appearances.length > 0)
}

export function poolPlayerCounts(sets: readonly PlayerSet[]): Counts {
    return poolCounts(sets.flatMap(set => set.appearances.map(({ counts }) => counts)))
}
