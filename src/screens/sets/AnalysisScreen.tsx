import type { JSX } from 'react'
import { QueryView } from '@/components/molecules/QueryView'
import { Screen } from '@/components/molecules/Screen'
import { ScreenHeader } from '@/components/molecules/ScreenHeader'
import { AnalysisFlow } from '@/components/organisms/analysis/AnalysisFlow'
import type { ScreenProps } from '@/navigation/routes'
import { useGetSetQuery } from '@/store'

export function AnalysisScreen({ route }: ScreenProps<'Analysis'>): JSX.Element {
    return (
        <Screen>
            <QueryView
                query={useGetSetQuery(route.params.setId)}
                fallbackHeader={<ScreenHeader title="Analysis" />}
            >
                {detail => <AnalysisFlow detail={detail} />}
            </QueryView>
        </Screen>
    )
}
