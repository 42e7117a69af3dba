import type { AppContext } from '@/services/data/appContext'
import type { SetFilter } from '@/services/local/repositories/setFilter'
import type { SetSummary } from '@/services/local/repositories/setRepository'

export interface MatchPosition {
    matchName: string | null
    /** Counted from 1 in playing order. Null, like `matchName`, for a set without a match. */
    setNumber: number | null
}

export interface SetListItem extends SetSummary, MatchPosition {
    pendingGoalCount: number
}

/** Returns all sets, or those of one match or tournament, newest first. */
export async function listSets(
    { repositories }: AppContext,
    filter: Pick<SetFilter, 'matchId' | 'tournamentId'> = {},
): Promise<SetListItem[]> {
    const summaries = await repositories.sets.listSummaries(filter)
    const competitions = await repositories.competitions.list()
    const pendingGoalCounts = await repositories.events.countPendingGoals()
    const matches = new Map(competitions.map(({ id, name }) => [id, { name, setCount: 0 }]))

    const items = summaries.map(summary => {
        const match = summary.competitionId ? matches.get(summary.competitionId) : undefined
        // Extending the row is several times faster than spreading it in an interpreter.
        return Object.assign(summary, {
            matchName: match?.name ?? null,
            setNumber: match ? ++match.setCount : null,
            pendingGoalCount: pendingGoalCounts.get(summary.id) ?? 0,
        })
    })
    return items.reverse()
}
