import type { JSX } from 'react'
import { IconButton } from '@/components/atoms/IconButton'
import { QueryView } from '@/components/molecules/QueryView'
import { Screen } from '@/components/molecules/Screen'
import { ScreenHeader } from '@/components/molecules/ScreenHeader'
import { HeadToHead } from '@/components/organisms/players/headToHead/HeadToHead'
import type { ScreenProps } from '@/navigation/routes'
import { useGetPlayerQuery, useListPlayerSetsQuery } from '@/store'

export function HeadToHeadScreen({ route, navigation }: ScreenProps<'HeadToHead'>): JSX.Element {
    const { playerId, opponentId } = route.params
    const playerSetsQuery = useListPlayerSetsQuery(playerId)
    const opponentSetsQuery = useListPlayerSetsQuery(opponentId)
    // A deleted opponent has statistics, but no profile.
    const opponentQuery = useGetPlayerQuery(opponentId)
    return (
        <Screen>
            <ScreenHeader title="Head to head">
                {opponentQuery.data && !opponentQuery.error && (
                    <IconButton
                        icon="account-arrow-right-outline"
                        label={`Profile of ${opponentQuery.data.name}`}
                        onPress={() =>
                            navigation.navigate('PlayerProfile', { playerId: opponentId })
                        }
                    />
                )}
            </ScreenHeader>
            <QueryView query={playerSetsQuery}>
                {playerSets => (
                    <QueryView query={opponentSetsQuery}>
                        {opponentSets => (
                            <HeadToHead
                                {...route.params}
                                playerSets={playerSets}
                                opponentSets={opponentSets}
                            />
                        )}
                    </QueryView>
                )}
            </QueryView>
        </Screen>
    )
}
