import { useNavigation } from '@react-navigation/native'
import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Button } from '@/components/atoms/Button'
import { FloatingButton } from '@/components/atoms/FloatingButton'
import { SectionLabel } from '@/components/atoms/SectionLabel'
import { BracketIllustration } from '@/components/drawings/BracketIllustration'
import { CardList } from '@/components/molecules/CardList'
import { EmptyState } from '@/components/molecules/EmptyState'
import { usePlayerNames } from '@/hooks/usePlayerNames'
import type { TournamentEntry } from '@/services/data/competitions/listCompetitionResults'
import { computeStandings } from '@/statistics'
import { SPACING } from '@/theme'
import { MatchCard } from './MatchCard'
import { describeCompetition } from './matchText'
import { StandingsCard } from './StandingsCard'
import { useNewCompetition } from './useNewCompetition'

export function TournamentOverview({ tournament, matches }: TournamentEntry): JSX.Element {
    const navigation = useNavigation()
    const playerNames = usePlayerNames()
    const openForm = useNewCompetition()
    const openNewMatch = (): void => openForm('match', tournament)

    if (matches.length === 0) {
        return (
            <EmptyState
                illustration={<BracketIllustration />}
                title="No matches in this tournament"
                message="Its standings appear with the first result."
            >
                <Button label="New match" icon="plus" onPress={openNewMatch} />
                <Button
                    label="Add existing matches"
                    variant="outlined"
                    onPress={() =>
                        navigation.navigate('TournamentMatches', { competitionId: tournament.id })
                    }
                />
            </EmptyState>
        )
    }
    const standings = computeStandings(matches.flatMap(({ result }) => result ?? []))
    return (
        <>
            <CardList
                items={matches}
                getKey={entry => entry.match.id}
                renderCard={entry => <MatchCard {...entry} playerNames={playerNames} />}
                header={
                    <View style={styles.header}>
                        <AppText tone="muted">{describeCompetition(tournament)}</AppText>
                        {standings.length > 0 && <StandingsCard standings={standings} />}
                        <SectionLabel>Matches</SectionLabel>
                    </View>
                }
            />
            <FloatingButton label="New match" icon="plus" onPress={openNewMatch} />
        </>
    )
}

const styles = StyleSheet.create({
    header: { gap: SPACING.md },
})
