import type { AppContext } from '@/services/data/appContext'
import { requireRecord } from '@/services/data/requireRecord'
import { listSets, type SetListItem } from '@/services/data/sets/listSets'
import { listCountedSets } from '@/services/data/statistics/listCountedSets'
import type { SetSummary } from '@/services/local/repositories/setRepository'
import {
    computeMatchResult,
    type Counts,
    decodeTeamCounts,
    type MatchResult,
    poolCounts,
    type TeamPair,
} from '@/statistics'
import type { Competition } from '@/types'

export interface MatchDetail {
    match: Competition
    tournament: Competition | null
    /** In playing order. */
    sets: SetListItem[]
    /** Null for a match without sets. */
    result: MatchResult | null
    /** Pooled over the done sets. */
    counts: TeamPair<Counts>
}

async function poolMatchCounts(
    context: AppContext,
    matchId: string,
    sets: SetSummary[],
    sides: MatchResult['sides'],
): Promise<TeamPair<Counts>> {
    const countedSets = await listCountedSets(context, { matchId })
    const intervalsBySetId = new Map(countedSets.map(set => [set.id, set.intervals]))
    const poolTeam = (teamIndex: number): Counts =>
        poolCounts(
            sets.flatMap(({ id }, setIndex) =>
                (intervalsBySetId.get(id) ?? []).map(interval =>
                    decodeTeamCounts(interval, sides[setIndex][teamIndex]),
                ),
            ),
        )
    return [poolTeam(0), poolTeam(1)]
}

export async function loadMatch(context: AppContext, matchId: string): Promise<MatchDetail> {
    const { competitions } = context.repositories
    const match = await requireRecord(competitions, matchId)
    const tournament = match.parentId ? await requireRecord(competitions, match.parentId) : null
    const sets = (await listSets(context, { matchId })).reverse()
    const result = computeMatchResult(sets)
    const counts = await poolMatchCounts(context, matchId, sets, result?.sides ?? [])
    return { match, tournament, sets, result, counts }
}
