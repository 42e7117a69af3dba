import type { AppContext } from '@/services/data/appContext'

/** The sets of a match, or the matches of a tournament, stay unassigned. */
export function deleteCompetition(context: AppContext, competitionId: string): Promise<void> {
    const { competitions, commit } = context.repositories
    return context.runExclusive(() => commit([competitions.prepareDelete(competitionId)]))
}
