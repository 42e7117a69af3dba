import type { JSX } from 'react'
import { QueryView } from '@/components/molecules/QueryView'
import { Screen } from '@/components/molecules/Screen'
import { TabHeader } from '@/components/molecules/TabHeader'
import { CompetitionList } from '@/components/organisms/competitions/CompetitionList'
import { NewCompetitionButton } from '@/components/organisms/competitions/NewCompetitionButton'
import { NoMatchesState } from '@/components/organisms/competitions/NoMatchesState'
import { useListCompetitionResultsQuery } from '@/store'

export function MatchesScreen(): JSX.Element {
    const query = useListCompetitionResultsQuery()
    return (
        <Screen isTab>
            <TabHeader title="Matches" />
            <QueryView query={query}>
                {results =>
                    results.matches.length + results.tournaments.length === 0 ? (
                        <NoMatchesState />
                    ) : (
                        <>
                            <CompetitionList results={results} />
                            <NewCompetitionButton />
                        </>
                    )
                }
            </QueryView>
        </Screen>
    )
}
