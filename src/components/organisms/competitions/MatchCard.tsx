import { useNavigation } from '@react-navigation/native'
import type { JSX } from 'react'
import { ScoreCard } from '@/components/molecules/ScoreCard'
import { getScoreResult, type ScoreLineProps } from '@/components/molecules/ScoreLine'
import type { MatchEntry } from '@/services/data/competitions/listCompetitionResults'
import type { MatchResult } from '@/statistics'
import { formatCount } from '@/utils/formatNumber'
import type { PlayerNames } from '@/utils/playerNames'
import { describeCompetition, describeSetScores } from './matchText'

export interface MatchCardProps extends MatchEntry {
    playerNames: PlayerNames
}

function createLines(result: MatchResult, playerNames: PlayerNames): ScoreLineProps[] {
    const { teams, pendingSetCount } = result
    return teams.map((team, index) => ({
        name: playerNames.joinPlayerNames(team.playerIds),
        score: team.setsWon,
        result:
            pendingSetCount > 0
                ? 'undecided'
                : getScoreResult(team.setsWon, teams[1 - index].setsWon),
    }))
}

export function MatchCard({ match, result, playerNames }: MatchCardProps): JSX.Element {
    const navigation = useNavigation()
    const pendingSetCount = result?.pendingSetCount ?? 0
    return (
        <ScoreCard
            title={match.name}
            caption={describeCompetition(match)}
            badge={
                pendingSetCount > 0
                    ? { label: `${formatCount(pendingSetCount, 'set')} pending`, tone: 'accent' }
                    : undefined
            }
            lines={result ? createLines(result, playerNames) : []}
            footer={result ? describeSetScores(result) : 'No sets yet'}
            onPress={() => navigation.navigate('Match', { competitionId: match.id })}
        />
    )
}
