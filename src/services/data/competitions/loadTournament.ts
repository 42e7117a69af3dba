import type { AppContext } from '@/services/data/appContext'
import { requireRecord } from '@/services/data/requireRecord'
import { createMatchEntries, type TournamentEntry } from './listCompetitionResults'

export async function loadTournament(
    { repositories: { competitions, sets } }: AppContext,
    tournamentId: string,
): Promise<TournamentEntry> {
    const tournament = await requireRecord(competitions, tournamentId)
    const matches = await competitions.listMatches(tournamentId)
    const summaries = await sets.listSummaries({ tournamentId })
    return { tournament, matches: createMatchEntries(matches, summaries) }
}
