import type { JSX } from 'react'
import { QueryView } from '@/components/molecules/QueryView'
import { Screen } from '@/components/molecules/Screen'
import { ScreenHeader } from '@/components/molecules/ScreenHeader'
import { EditSetForm } from '@/components/organisms/setup/EditSetForm'
import type { ScreenProps } from '@/navigation/routes'
import { useGetSetQuery } from '@/store'

export function EditSetScreen({ route }: ScreenProps<'EditSet'>): JSX.Element {
    const setQuery = useGetSetQuery(route.params.setId)
    return (
        <Screen>
            <ScreenHeader title="Edit set" />
            <QueryView query={setQuery}>{record => <EditSetForm record={record} />}</QueryView>
        </Screen>
    )
}
