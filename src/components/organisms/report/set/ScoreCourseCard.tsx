import type { JSX } from 'react'
import { AppText } from '@/components/atoms/AppText'
import { ScoreCourseChart } from '@/components/charts/ScoreCourseChart'
import { ReportCard } from '@/components/organisms/report/cards/ReportCard'
import { summarizeScoreCourse } from '@/statistics'
import { useTheme } from '@/theme'
import { formatCount } from '@/utils/formatNumber'
import { getTeamLabel, type SetReportData } from './setReportData'

/** Two goals in a row are ordinary. */
const MIN_RUN_LENGTH = 3

export interface ScoreCourseCardProps {
    report: SetReportData
}

function describeCourse({ set, statistics }: SetReportData): string {
    const { firstScorer, leadChangeCount, longestRun } = summarizeScoreCourse(statistics.goals)
    if (firstScorer === null) {
        return 'No goals.'
    }
    const opener = getTeamLabel(set, firstScorer)
    const lead =
        leadChangeCount === 0
            ? `${opener} scored first and never trailed.`
            : `${opener} scored first, and the lead changed ${leadChangeCount === 1 ? 'once' : formatCount(leadChangeCount, 'time')}.`
    return longestRun && longestRun.length >= MIN_RUN_LENGTH
        ? `${lead} ${getTeamLabel(set, longestRun.team)} scored ${longestRun.length} in a row.`
        : lead
}

export function ScoreCourseCard({ report }: ScoreCourseCardProps): JSX.Element {
    const { teamColors } = useTheme()
    const { set, statistics } = report
    const course = describeCourse(report)
    return (
        <ReportCard title="How the score went">
            {statistics.goals.length > 0 && (
                <ScoreCourseChart
                    description={`The score over time. ${course}`}
                    range={set}
                    goals={statistics.goals}
                    changesMs={statistics.intervals.slice(1).map(({ startMs }) => startMs)}
                    colors={{ A: teamColors[set.teams.A.color], B: teamColors[set.teams.B.color] }}
                />
            )}
            <AppText tone="muted">{course}</AppText>
        </ReportCard>
    )
}
