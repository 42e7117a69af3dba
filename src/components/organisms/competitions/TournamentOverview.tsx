import { useNavigation } from '@react-navigation/native'
import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/atoms/Button'
import { FloatingButton } from '@/components/atoms/FloatingButton'
import { SectionLabel } from '@/components/atoms/SectionLabel'
import { BracketIllustration } from '@/components/drawings/BracketIllustration'
import { CardList } from '@/components/molecules/CardList'
import { EmptyState } from '@/components/molecules/EmptyState'
import { ScrollContent } from '@/components/molecules/ScrollContent'
import { useNewCompetition } from '@/hooks/competitions/useNewCompetition'
import { useLayout } from '@/hooks/useLayout'
import { usePlayerNames } from '@/hooks/usePlayerNames'
import type { TournamentEntry } from '@/services/data/competitions/listCompetitionResults'
import { computeStandings } from '@/statistics'
import { HINGE_GUTTER, SPACING } from '@/theme'
import { MatchCard } from './MatchCard'
import { describeCompetition } from './matchText'
import { StandingsCard } from './StandingsCard'

export function TournamentOverview({ tournament, matches }: TournamentEntry): JSX.Element {
    const navigation = useNavigation()
    const { hasPanes } = useLayout()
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
    const summary = (
        <>
            <SectionLabel>{describeCompetition(tournament)}</SectionLabel>
            {standings.length > 0 && <StandingsCard standings={standings} />}
        </>
    )
    return (
        <View style={styles.panes}>
            {hasPanes && (
                <View style={styles.pane}>
                    <ScrollContent contentStyle={styles.summary}>{summary}</ScrollContent>
                </View>
            )}
            <View style={styles.pane}>
                <CardList
                    isSingleColumn
                    items={matches}
                    getKey={entry => entry.match.id}
                    renderCard={entry => <MatchCard {...entry} playerNames={playerNames} />}
                    header={
                        <View style={styles.summary}>
                            {!hasPanes && summary}
                            <SectionLabel>Matches</SectionLabel>
                        </View>
                    }
                />
            </View>
            <FloatingButton label="New match" icon="plus" onPress={openNewMatch} />
        </View>
    )
}

const styles = StyleSheet.create({
    // Each pane has its own margins, which complete the gutter.
    panes: { flex: 1, flexDirection: 'row', gap: HINGE_GUTTER - 2 * SPACING.lg },
    pane: { flex: 1 },
    summary: { gap: SPACING.sm, paddingTop: 0 },
})
