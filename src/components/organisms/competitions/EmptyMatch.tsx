import { useNavigation } from '@react-navigation/native'
import type { JSX } from 'react'
import { Button } from '@/components/atoms/Button'
import { GoalIllustration } from '@/components/drawings/GoalIllustration'
import { EmptyState } from '@/components/molecules/EmptyState'
import { ScreenHeader } from '@/components/molecules/ScreenHeader'
import type { Competition } from '@/types'
import { CompetitionMenu } from './CompetitionMenu'

export interface EmptyMatchProps {
    match: Competition
}

export function EmptyMatch({ match }: EmptyMatchProps): JSX.Element {
    const navigation = useNavigation()
    const { id: competitionId, format } = match
    return (
        <>
            <ScreenHeader title={match.name}>
                <CompetitionMenu competition={match} />
            </ScreenHeader>
            <EmptyState
                illustration={<GoalIllustration />}
                title="No sets in this match"
                message="Film its first set, or add sets that you have already."
            >
                <Button
                    label="Film the first set"
                    icon="video-plus"
                    onPress={() =>
                        navigation.navigate('NewSet', { setup: { competitionId, format } })
                    }
                />
                <Button
                    label="Add existing sets"
                    variant="outlined"
                    onPress={() => navigation.navigate('MatchSets', { competitionId })}
                />
            </EmptyState>
        </>
    )
}
