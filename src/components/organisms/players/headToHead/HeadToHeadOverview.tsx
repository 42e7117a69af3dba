import { useState, type JSX } from 'react'
import type { Counts } from '@/statistics'
import type { Matchup, ProfileFilter } from '@/statistics/profile'
import { hasRodStatistics } from '../../report/reportSubject'
import type { ReportTeams } from '../../report/Scoreboard'
import { CardColumns, type PaneCard } from '../CardColumns'
import { PlayerSetsCard } from '../PlayerSetsCard'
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
    const [isScoutingOverall, setIsScoutingOverall] = useState(true)
    const [player, opponent] = teams
    const isTracked = hasRodStatistics(teams)

    const cards: PaneCard[] = [
        {
            key: 'comparison',
            pane: 'left',
            content: <ComparisonCard teams={teams} totals={matchups[0].totals} filter={filter} />,
        },
        {
            key: 'scouting',
            pane: 'right',
            content: opponentOverallCounts.attack && (
                <ScoutingCard
                    opponent={opponent}
                    counts={isScoutingOverall ? opponentOverallCounts : opponent.counts}
                    isOverall={isScoutingOverall}
                    onScopeChange={setIsScoutingOverall}
                />
            ),
        },
        {
            key: 'playerLevel',
            pane: 'left',
            content: isTracked && <UsualLevelCard subject={player} levels={matchups[0].levels} />,
        },
        {
            key: 'opponentLevel',
            pane: 'right',
            content: isTracked && <UsualLevelCard subject={opponent} levels={matchups[1].levels} />,
        },
        {
            key: 'sets',
            pane: 'left',
            content: (
                <PlayerSetsCard title="Sets played" playerId={playerId} sets={matchups[0].sets} />
            ),
        },
    ]
    return <CardColumns cards={cards} />
}
