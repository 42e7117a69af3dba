import orderBy from 'lodash/orderBy'
import type { MatchResult } from './matchResult'

export interface Standing {
    playerIds: string[]
    matchesWon: number
    matchesDrawn: number
    matchesLost: number
    setsWon: number
    setsLost: number
    goalsFor: number
    goalsAgainst: number
}

function createStanding(playerIds: string[]): Standing {
    return {
        playerIds,
        matchesWon: 0,
        matchesDrawn: 0,
        matchesLost: 0,
        setsWon: 0,
        setsLost: 0,
        goalsFor: 0,
        goalsAgainst: 0,
    }
}

/**
 * Ranks a tournament's teams by matches won, then set difference, then goal difference. A match is
 * won, drawn or lost only when none of its sets is pending.
 */
export function computeStandings(results: readonly MatchResult[]): Standing[] {
    const standings = new Map<string, Standing>()
    for (const { teams, pendingSetCount } of results) {
        teams.forEach((team, index) => {
            const opponent = teams[1 - index]
            const key = [...team.playerIds].sort().join()
            const standing = standings.get(key) ?? createStanding(team.playerIds)
            standings.set(key, standing)
            standing.setsWon += team.setsWon
            standing.setsLost += opponent.setsWon
            standing.goalsFor += team.goalCount
            standing.goalsAgainst += opponent.goalCount
            if (pendingSetCount > 0) return
            if (team.setsWon > opponent.setsWon) standing.matchesWon += 1
            else if (team.setsWon < opponent.setsWon) standing.matchesLost += 1
            else standing.matchesDrawn += 1
        })
    }
    return orderBy(
        [...standings.values()],
        [
            standing => standing.matchesWon,
            standing => standing.setsWon - standing.setsLost,
            standing => standing.goalsFor - standing.goalsAgainst,
        ],
        ['desc', 'desc', 'desc'],
    )
}
