import { useNavigation } from '@react-navigation/native'
import type { JSX } from 'react'
import { DiscardDialog } from '@/components/molecules/DiscardDialog'
import { AnalysisFailure } from '@/components/organisms/analysis/AnalysisFailure'
import { UnfinishedSetMenu } from '@/components/organisms/UnfinishedSetMenu'
import { useCalibration } from '@/hooks/calibration/useCalibration'
import { useLayout } from '@/hooks/useLayout'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import type { SetVideo } from '@/services/data/recordings/loadSetVideo'
import type { SetDetail } from '@/services/data/sets/loadSetDetail'
import { findErrorCode } from '@/store'
import { FullScreenCalibration } from './FullScreenCalibration'
import { UprightCalibration } from './UprightCalibration'

export interface CalibrationEditorProps {
    detail: SetDetail
    video: SetVideo
}

export function CalibrationEditor({ detail, video }: CalibrationEditorProps): JSX.Element {
    const navigation = useNavigation()
    const { isWide } = useLayout()
    const calibration = useCalibration(detail.set, video)
    const { frame, draft, trim } = calibration
    const guard = useLeaveGuard(draft.hasChanges || trim.hasChanges)

    if (frame.uri === undefined && frame.error !== undefined) {
        return (
            <AnalysisFailure
                title="Calibration"
                detail={detail}
                cause={findErrorCode(frame.error) ?? 'readFailed'}
                onRetry={frame.reload}
            />
        )
    }

    const Layout = isWide ? FullScreenCalibration : UprightCalibration
    const menu = (
        <UnfinishedSetMenu
            detail={detail}
            title="Calibration"
            items={[
                {
                    title: 'Filming guide',
                    icon: 'cellphone-screenshot',
                    onPress: () => navigation.navigate('FilmingGuide'),
                },
            ]}
        />
    )
    return (
        <>
            <Layout calibration={calibration} menu={menu} />
            <DiscardDialog
                guard={guard}
                message="Your changes to the corners and the trim are lost. The set and its video stay."
            />
        </>
    )
}
