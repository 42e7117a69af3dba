import { type JSX, useMemo } from 'react'
import { EmptyState } from '@/components/molecules/EmptyState'
import { createPlayerTabs } from '@/components/organisms/players/createPlayerTabs'
import type { ReportTeam, ReportTeams } from '@/components/organisms/report/Scoreboard'
import { TeamReport } from '@/components/organisms/report/TeamReport'
import { usePlayerNames } from '@/hooks/usePlayerNames'
import {
    buildMatchup,
    filterSets,
    type Matchup,
    type PlayerSet,
    poolPlayerCounts,
    type ProfileFilter,
} from '@/statistics/profile'
import type { TeamColor } from '@/types'
import { HeadToHeadOverview } from './HeadToHeadOverview'

export interface HeadToHeadProps {
    playerId: string
    opponentId: string
    filter: ProfileFilter
    playerSets: readonly PlayerSet[]
    opponentSets: readonly PlayerSet[]
}

/** `color` only tells the two apart: players have no color of their own. */
function createTeam(name: string, color: TeamColor, { counts, totals }: Matchup): ReportTeam {
    return { name, label: name, color, counts, score: totals.won }
}

export function HeadToHead(props: HeadToHeadProps): JSX.Element {
    const { playerId, opponentId, filter, playerSets, opponentSets } = props
    const { getPlayerName } = usePlayerNames()
    const { matchups, overallCounts } = useMemo(() => {
        const filteredOpponentSets = filterSets(opponentSets, filter)
        return {
            matchups: [
                buildMatchup(filterSets(playerSets, filter), opponentId),
                buildMatchup(filteredOpponentSets, playerId),
            ] as const,
            overallCounts: poolPlayerCounts(filteredOpponentSets),
        }
    }, [playerId, opponentId, filter, playerSets, opponentSets])
    const teams = useMemo(
        (): ReportTeams => [
            createTeam(getPlayerName(playerId), 'blue', matchups[0]),
            createTeam(getPlayerName(opponentId), 'red', matchups[1]),
        ],
        [playerId, opponentId, getPlayerName, matchups],
    )

    if (matchups[0].sets.length === 0) {
        return (
            <EmptyState
                icon="sword-cross"
                iconTone="muted"
                title="No sets between them"
                message={`${teams[0].name} and ${teams[1].name} have no finished set against each other.`}
            />
        )
    }
    const overview = (
        <HeadToHeadOverview
            playerId={playerId}
            filter={filter}
            teams={teams}
            matchups={matchups}
            opponentOverallCounts={overallCounts}
        />
    )
    return <TeamReport teams={teams} tabs={createPlayerTabs(teams, overview)} />
}
