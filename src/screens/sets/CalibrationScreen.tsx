import type { JSX } from 'react'
import { QueryView } from '@/components/molecules/QueryView'
import { Screen } from '@/components/molecules/Screen'
import { ScreenHeader } from '@/components/molecules/ScreenHeader'
import { CalibrationEditor } from '@/components/organisms/calibration/CalibrationEditor'
import { SetRedirect } from '@/components/organisms/SetRedirect'
import type { ScreenProps } from '@/navigation/routes'
import { useGetSetQuery } from '@/store'

export function CalibrationScreen({ route }: ScreenProps<'Calibration'>): JSX.Element {
    const { setId } = route.params
    return (
        <Screen>
            <QueryView
                query={useGetSetQuery(setId)}
                fallbackHeader={<ScreenHeader title="Calibration" />}
            >
                {detail =>
                    detail.video ? (
                        <CalibrationEditor detail={detail} video={detail.video} />
                    ) : (
                        <SetRedirect setId={setId} status="done" />
                    )
                }
            </QueryView>
        </Screen>
    )
}
