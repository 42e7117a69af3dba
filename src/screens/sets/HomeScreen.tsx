import { useNavigation } from '@react-navigation/native'
import type { JSX } from 'react'
import { FloatingButton } from '@/components/atoms/FloatingButton'
import { IconButton } from '@/components/atoms/IconButton'
import { LinkButton } from '@/components/atoms/LinkButton'
import { QueryView } from '@/components/molecules/QueryView'
import { Screen } from '@/components/molecules/Screen'
import { TabHeader } from '@/components/molecules/TabHeader'
import { NoSetsState } from '@/components/organisms/home/NoSetsState'
import { OrphanedVideoList } from '@/components/organisms/home/OrphanedVideoList'
import { SetList } from '@/components/organisms/home/SetList'
import { useListSetsQuery } from '@/store'

export function HomeScreen(): JSX.Element {
    const navigation = useNavigation()
    const setsQuery = useListSetsQuery()
    const hasSets = Boolean(setsQuery.data?.length)
    return (
        <Screen isTab>
            <TabHeader title="Sets">
                {hasSets && (
                    <LinkButton
                        label="Filming guide"
                        icon="cellphone-screenshot"
                        onPress={() => navigation.navigate('FilmingGuide')}
                    />
                )}
                <IconButton
                    icon="cog-outline"
                    label="Settings"
                    onPress={() => navigation.navigate('Settings')}
                />
            </TabHeader>
            <QueryView query={setsQuery}>
                {sets =>
                    hasSets ? (
                        <SetList sets={sets} />
                    ) : (
                        <>
                            <OrphanedVideoList />
                            <NoSetsState />
                        </>
                    )
                }
            </QueryView>
            {hasSets && (
                <FloatingButton
                    label="New set"
                    icon="video-plus"
                    onPress={() => navigation.navigate('NewSet')}
                />
            )}
        </Screen>
    )
}
