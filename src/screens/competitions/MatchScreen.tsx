import type { JSX } from 'react'
import { QueryView } from '@/components/molecules/QueryView'
import { Screen } from '@/components/molecules/Screen'
import { ScreenHeader } from '@/components/molecules/ScreenHeader'
import { EmptyMatch } from '@/components/organisms/competitions/EmptyMatch'
import { MatchReport } from '@/components/organisms/competitions/MatchReport'
import type { ScreenProps } from '@/navigation/routes'
import { useGetMatchQuery } from '@/store'

export function MatchScreen({ route }: ScreenProps<'Match'>): JSX.Element {
    const query = useGetMatchQuery(route.params.competitionId)
    return (
        <Screen>
            <QueryView query={query} fallbackHeader={<ScreenHeader />}>
                {detail =>
                    detail.result ? (
                        <MatchReport detail={detail} result={detail.result} />
                    ) : (
                        <EmptyMatch match={detail.match} />
                    )
                }
            </QueryView>
        </Screen>
    )
}
