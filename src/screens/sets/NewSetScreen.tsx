import type { JSX } from 'react'
import { QueryView } from '@/components/molecules/QueryView'
import { Screen } from '@/components/molecules/Screen'
import { ScreenHeader } from '@/components/molecules/ScreenHeader'
import { NewSetForm } from '@/components/organisms/setup/NewSetForm'
import type { ScreenProps } from '@/navigation/routes'
import { useGetPreferencesQuery, useListCompetitionsQuery, useListPlayersQuery } from '@/store'
import { createInitialSetup } from '@/utils/initialSetup'

export function NewSetScreen({ route: { params } }: ScreenProps<'NewSet'>): JSX.Element {
    const { data: preferences } = useGetPreferencesQuery()
    const { data: players = [] } = useListPlayersQuery()
    const competitionsQuery = useListCompetitionsQuery()
    return (
        <Screen>
            <ScreenHeader title="New set" />
            <QueryView query={competitionsQuery}>
                {competitions => (
                    <NewSetForm
                        initialSetup={createInitialSetup({
                            lastSetup: preferences?.lastSetup ?? null,
                            preset: params?.setup ?? {},
                            players,
                            competitions,
                            nowMs: Date.now(),
                        })}
                        orphanedFileName={params?.orphanedFileName}
                    />
                )}
            </QueryView>
        </Screen>
    )
}
