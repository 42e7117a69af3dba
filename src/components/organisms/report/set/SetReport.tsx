import { type JSX, useMemo } from 'react'
import { ScreenHeader } from '@/components/molecules/ScreenHeader'
import { ShareButton } from '@/components/organisms/report/share/ShareButton'
import { TeamReport } from '@/components/organisms/report/TeamReport'
import { usePlayerNames } from '@/hooks/usePlayerNames'
import type { SetDetail } from '@/services/data/sets/loadSetDetail'
import { formatDate } from '@/utils/formatTime'
import { formatSetOccasion } from '@/utils/labels'
import { createSetTabs } from './createSetTabs'
import { createSetReportData } from './setReportData'
import { SetReportMenu } from './SetReportMenu'

export interface SetReportProps {
    detail: SetDetail
}

export function SetReport({ detail }: SetReportProps): JSX.Element {
    const playerNames = usePlayerNames()
    const report = useMemo(() => createSetReportData(detail, playerNames), [detail, playerNames])
    const tabs = useMemo(() => createSetTabs(report), [report])
    const { set, matchName } = detail
    const occasion = formatSetOccasion(set.format, detail)
    const caption = `${occasion} · ${formatDate(set.recordedAt)}`
    const title = matchName === null ? caption : occasion
    return (
        <>
            <ScreenHeader title={title}>
                <ShareButton summary={{ caption, teams: report.teams }} />
                <SetReportMenu title={caption} report={report} />
            </ScreenHeader>
            <TeamReport teams={report.teams} tabs={tabs} />
        </>
    )
}
