import { type GameSet, OPPOSING_SIDE, type Side, type TeamColor, type TeamSlot } from '@/types'

export type MatchSet = Pick<GameSet, 'status' | 'teams' | 'score'>

/** The first team is the one that began the match on side A. */
export type TeamPair<T> = [T, T]

/** Across a match a team is its players, whichever side they stand on. */
export interface MatchTeam {
    playerIds: string[]
    /** Its color in the first set. */
    color: TeamColor
    setsWon: number
    goalCount: number
}

export interface MatchResult {
    teams: TeamPair<MatchTeam>
    /** For each set in playing order, the table side of each team. */
    sides: TeamPair<Side>[]
    /** For each done set in playing order, the goals of each team. */
    setScores: TeamPair<number>[]
    /** Sets that are not reviewed yet, and so count for nothing. */
    pendingSetCount: number
    /** A player has played for both teams. */
    hasMixedTeams: boolean
}

function countMembers(team: MatchTeam, slot: TeamSlot): number {
    return team.playerIds.filter(id =>
        slot.segments.some(entry => entry.attackPlayerId === id || entry.defensePlayerId === id),
    ).length
}

/** Gives each team the side that holds most of its players so far. */
function findSides(
    [first, second]: TeamPair<MatchTeam>,
    { A, B }: MatchSet['teams'],
): TeamPair<Side> {
    const keptCount = countMembers(first, A) + countMembers(second, B)
    const changedCount = countMembers(first, B) + countMembers(second, A)
    return changedCount > keptCount ? ['B', 'A'] : ['A', 'B']
}

/** A player stays a member of the team for which they played first. */
function addMembers(team: MatchTeam, opponent: MatchTeam, slot: TeamSlot): void {
    for (const { attackPlayerId, defensePlayerId } of slot.segments) {
        for (const id of [attackPlayerId, defensePlayerId]) {
            if (!team.playerIds.includes(id) && !opponent.playerIds.includes(id)) {
                team.playerIds.push(id)
            }
        }
    }
}

function createTeam({ color }: TeamSlot): MatchTeam {
    return { playerIds: [], color, setsWon: 0, goalCount: 0 }
}

/** Takes the match's sets in playing order. Returns null if there are none. */
export function computeMatchResult(sets: readonly MatchSet[]): MatchResult | null {
    if (sets.length === 0) return null
    const teams: TeamPair<MatchTeam> = [createTeam(sets[0].teams.A), createTeam(sets[0].teams.B)]
    const result: MatchResult = {
        teams,
        sides: [],
        setScores: [],
        pendingSetCount: 0,
        hasMixedTeams: false,
    }
    for (const set of sets) {
        const sides = findSides(teams, set.teams)
        const isDone = set.status === 'done'
        result.sides.push(sides)
        if (isDone) result.setScores.push([set.score[sides[0]], set.score[sides[1]]])
        else result.pendingSetCount += 1

        sides.forEach((side, index) => {
            const [team, opponent] = [teams[index], teams[1 - index]]
            addMembers(team, opponent, set.teams[side])
            result.hasMixedTeams ||= countMembers(opponent, set.teams[side]) > 0
            if (!isDone) return
            team.goalCount += set.score[side]
            team.setsWon += Number(set.score[side] > set.score[OPPOSING_SIDE[side]])
        })
    }
    return result
}
