import { useNavigation } from '@react-navigation/native'
import type { JSX } from 'react'
import { ScoreCard } from '@/components/molecules/ScoreCard'
import type { TournamentEntry } from '@/services/data/competitions/listCompetitionResults'
import { computeStandings } from '@/statistics'
import { formatCount } from '@/utils/formatNumber'
import type { PlayerNames } from '@/utils/playerNames'
import { describeCompetition } from './matchText'

const SHOWN_TEAM_COUNT = 3

export interface TournamentCardProps extends TournamentEntry {
    playerNames: PlayerNames
}

export function TournamentCard(props: TournamentCardProps): JSX.Element {
    const { tournament, matches, playerNames } = props
    const navigation = useNavigation()
    const standings = computeStandings(matches.flatMap(({ result }) => result ?? []))
    const matchCount = formatCount(matches.length, 'match', 'matches')
    return (
        <ScoreCard
            title={tournament.name}
            caption={describeCompetition(tournament)}
            badge={{ label: 'Tournament', tone: 'link' }}
            lines={standings.slice(0, SHOWN_TEAM_COUNT).map((standing, index) => ({
                name: `${index + 1}. ${playerNames.joinPlayerNames(standing.playerIds)}`,
                score: standing.matchesWon,
                result: index === 0 && standing.matchesWon > 0 ? 'won' : 'lost',
            }))}
            footer={standings.length > 0 ? `Ranked by wins · ${matchCount}` : matchCount}
            onPress={() => navigation.navigate('Tournament', { competitionId: tournament.id })}
        />
    )
}
