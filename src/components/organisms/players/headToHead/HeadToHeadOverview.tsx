import type { JSX } from 'react'
import { Panes } from '@/components/molecules/Panes'
import { PlayerSetsCard } from '@/components/organisms/players/PlayerSetsCard'
import { ResultsOnlyNotice } from '@/components/organisms/players/ResultsOnlyNotice'
import { hasRodStatistics } from '@/components/organisms/report/reportSubject'
import type { ReportTeams } from '@/components/organisms/report/Scoreboard'
import type { Counts } from '@/statistics'
import type { Matchup, ProfileFilter } from '@/statistics/profile'
import { ComparisonCard } from './ComparisonCard'
import { ScoutingCard } from './ScoutingCard'
import { UsualLevelCard } from './UsualLevelCard'

export interface HeadToHeadOverviewProps {
    playerId: string
    filter: ProfileFilter
    /** The player, then the opponent, as in `matchups`. */
    teams: ReportTeams
    matchups: readonly [Matchup, Matchup]
    /** The opponent's counts against everyone. */
    opponentOverallCounts: Counts
}

export function HeadToHeadOverview(props: HeadToHeadOverviewProps): JSX.Element {
    const { playerId, filter, teams, matchups, opponentOverallCounts } = props
    const [player, opponent] = teams
    const isTracked = hasRodStatistics(teams)
    const setsCard = (
        <PlayerSetsCard title="Sets played" playerId={playerId} sets={matchups[0].sets} />
    )
    return (
        <>
            <Panes
                first={
                    <>
                        {!isTracked && <ResultsOnlyNotice />}
                        <ComparisonCard teams={teams} totals={matchups[0].totals} filter={filter} />
                    </>
                }
                second={<ScoutingCard opponent={opponent} overallCounts={opponentOverallCounts} />}
            />
            {isTracked && (
                <Panes
                    first={<UsualLevelCard subject={player} levels={matchups[0].levels} />}
                    second={<UsualLevelCard subject={opponent} levels={matchups[1].levels} />}
                />
            )}
            <Panes first={setsCard} second={null} />
        </>
    )
}
