import type { JSX } from 'react'
import { QueryView } from '@/components/molecules/QueryView'
import { Screen } from '@/components/molecules/Screen'
import { ScreenHeader } from '@/components/molecules/ScreenHeader'
import { CompetitionMenu } from '@/components/organisms/competitions/CompetitionMenu'
import { TournamentOverview } from '@/components/organisms/competitions/TournamentOverview'
import type { ScreenProps } from '@/navigation/routes'
import { useGetTournamentQuery } from '@/store'

export function TournamentScreen({ route }: ScreenProps<'Tournament'>): JSX.Element {
    const query = useGetTournamentQuery(route.params.competitionId)
    return (
        <Screen>
            <QueryView query={query} fallbackHeader={<ScreenHeader />}>
                {entry => (
                    <>
                        <ScreenHeader title={entry.tournament.name}>
                            <CompetitionMenu competition={entry.tournament} />
                        </ScreenHeader>
                        <TournamentOverview {...entry} />
                    </>
                )}
            </QueryView>
        </Screen>
    )
}
