import groupBy from 'lodash/groupBy'
import type { AppContext } from '@/services/data/appContext'
import type { SetSummary } from '@/services/local/repositories/setRepository'
import { computeMatchResult, type MatchResult } from '@/statistics'
import type { Competition } from '@/types'

export interface MatchEntry {
    match: Competition
    /** Null for a match without sets. */
    result: MatchResult | null
}

export interface TournamentEntry {
    tournament: Competition
    matches: MatchEntry[]
}

export interface CompetitionResults {
    /** Every match, those in a tournament included. */
    matches: MatchEntry[]
    tournaments: TournamentEntry[]
}

export function createMatchEntries(matches: Competition[], sets: SetSummary[]): MatchEntry[] {
    const setsByMatchId = groupBy(sets, 'competitionId')
    return matches.map(match => ({
        match,
        result: computeMatchResult(setsByMatchId[match.id] ?? []),
    }))
}

/** Every list is ordered newest first. */
export async function listCompetitionResults({
    repositories,
}: AppContext): Promise<CompetitionResults> {
    const { match: matchRecords = [], tournament: tournamentRecords = [] } = groupBy(
        await repositories.competitions.list(),
        'kind',
    )
    const matches = createMatchEntries(matchRecords, await repositories.sets.listSummaries())
    const matchesByTournamentId = groupBy(matches, entry => entry.match.parentId)
    const tournaments = tournamentRecords.map(tournament => ({
        tournament,
        matches: matchesByTournamentId[tournament.id] ?? [],
    }))
    return { matches, tournaments }
}
