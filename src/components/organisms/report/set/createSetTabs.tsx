import { CardStack } from '../CardStack'
import { createReportTabs } from '../createReportTabs'
import { RallyList } from '../rallies/RallyList'
import { ReportPage } from '../ReportPage'
import type { SectionTab } from '../SectionTabs'
import { LegsCard } from './LegsCard'
import { ScoreCourseCard } from './ScoreCourseCard'
import type { SetReportData } from './setReportData'
import { TrackingNotice } from './TrackingNotice'

/** A set without tracking has only its score's course and its goals. */
export function createSetTabs(report: SetReportData): SectionTab[] {
    const { set, statistics, teams } = report
    const hasLegs = set.format === 'relay' || statistics.intervals.length > 1
    const header = <TrackingNotice set={set} />
    const footer = (
        <CardStack
            cards={[
                <ScoreCourseCard report={report} />,
                ...(hasLegs ? [<LegsCard report={report} />] : []),
            ]}
        />
    )
    const rallies = <RallyList report={report} />
    if (statistics.isTracked) {
        return [
            ...createReportTabs(teams, { header, footer }),
            { key: 'rallies', title: 'Rallies', content: rallies },
        ]
    }
    const overview = (
        <ReportPage>
            {header}
            {footer}
        </ReportPage>
    )
    return [
        { key: 'overview', title: 'Overview', content: overview },
        { key: 'rallies', title: 'Goals', content: rallies },
    ]
}
