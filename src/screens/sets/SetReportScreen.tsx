import type { JSX } from 'react'
import { QueryView } from '@/components/molecules/QueryView'
import { Screen } from '@/components/molecules/Screen'
import { ScreenHeader } from '@/components/molecules/ScreenHeader'
import { SetReport } from '@/components/organisms/report/set/SetReport'
import type { ScreenProps } from '@/navigation/routes'
import { useGetSetQuery } from '@/store'

export function SetReportScreen({ route }: ScreenProps<'SetReport'>): JSX.Element {
    const query = useGetSetQuery(route.params.setId)
    return (
        <Screen>
            <QueryView query={query} fallbackHeader={<ScreenHeader />}>
                {detail => <SetReport detail={detail} />}
            </QueryView>
        </Screen>
    )
}
