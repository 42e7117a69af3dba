import type { JSX } from 'react'
import { QueryView } from '@/components/molecules/QueryView'
import { Screen } from '@/components/molecules/Screen'
import { ScreenHeader } from '@/components/molecules/ScreenHeader'
import { PlayerProfile } from '@/components/organisms/players/profile/PlayerProfile'
import type { ScreenProps } from '@/navigation/routes'
import { useGetPlayerQuery, useListPlayerSetsQuery } from '@/store'

export function PlayerProfileScreen({ route }: ScreenProps<'PlayerProfile'>): JSX.Element {
    const playerQuery = useGetPlayerQuery(route.params.playerId)
    const setsQuery = useListPlayerSetsQuery(route.params.playerId)
    return (
        <Screen>
            <QueryView query={playerQuery} fallbackHeader={<ScreenHeader />}>
                {player => (
                    <QueryView query={setsQuery} fallbackHeader={<ScreenHeader />}>
                        {sets => <PlayerProfile player={player} sets={sets} />}
                    </QueryView>
                )}
            </QueryView>
        </Screen>
    )
}
