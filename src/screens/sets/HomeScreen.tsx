import type { JSX } from 'react'
import { Screen } from '@/components/molecules/Screen'
import { TabHeader } from '@/components/molecules/TabHeader'
import { NoSetsState } from '@/components/organisms/home/NoSetsState'

export function HomeScreen(): JSX.Element {
    return (
        <Screen isTab>
            <TabHeader title="Sets" />
            <NoSetsState />
        </Screen>
    )
}
