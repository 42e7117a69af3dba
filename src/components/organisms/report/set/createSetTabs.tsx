import compact from 'lodash/compact'
import { CardStack } from '../CardStack'
import { createReportTabs } from '../createReportTabs'
import { RallyList } from '../rallies/RallyList'
import { ReportPage } from '../ReportPage'
import type { SectionTab } from '../SectionTabs'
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
