import compact from 'lodash/compact'
import { CardStack } from '@/components/organisms/report/CardStack'
import { createReportTabs } from '@/components/organisms/report/createReportTabs'
import { RallyList } from '@/components/organisms/report/rallies/RallyList'
import { ReportPage } from '@/components/organisms/report/ReportPage'
import type { SectionTab } from '@/components/organisms/report/SectionTabs'
import { LegsCard } from './LegsCard'
import { ScoreCourseCard } from './ScoreCourseCard'
import type { SetReportData } from './setReportData'
import { TrackingNotice } from './TrackingNotice'
import { describeTrackingGap } from './trackingText'

/** A set without tracking has only its score's course and its goals. */
export function createSetTabs(report: SetReportData): SectionTab[] {
    const { set, statistics, teams } = report
    const hasLegs = set.format === 'relay' || statistics.intervals.length > 1
    const trackingGap = describeTrackingGap(report)
    const notice = trackingGap && <TrackingNotice gap={trackingGap} />
    const cards = compact([
        <ScoreCourseCard report={report} />,
        hasLegs && <LegsCard report={report} />,
    ])
    const rallies = <RallyList report={report} />
    if (statistics.isTracked) {
        const header = notice && <CardStack cards={[notice]} />
        return [
            ...createReportTabs(teams, { header, footer: <CardStack cards={cards} /> }),
            { key: 'rallies', title: 'Rallies', content: rallies },
        ]
    }
    const overview = (
        <ReportPage>
            <CardStack cards={[notice, ...cards]} />
        </ReportPage>
    )
    return [
        { key: 'overview', title: 'Overview', content: overview },
        { key: 'rallies', title: 'Goals', content: rallies },
    ]
}
