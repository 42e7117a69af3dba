import { hasRodStatistics } from '@/components/organisms/report/reportSubject'
import { describeTeam, formatRate } from '@/components/organisms/report/reportText'
import type { ReportTeams } from '@/components/organisms/report/Scoreboard'
import { type Counts, getConversion, getPassSuccess, type Rate } from '@/statistics'
import { formatPercent, formatScore } from '@/utils/formatNumber'

export interface ShareSummary {
    /** What was played and when: "Club night · Set 2 · 11 Jan 2027". */
    caption: string
    teams: ReportTeams
    /** A line under the score, such as a match's set scores. */
    detail?: string
}

function formatRatePair(teams: ReportTeams, getRate: (counts: Counts) => Rate): string {
    return teams
        .map(({ counts }) => getRate(counts))
        .map(rate => `${formatPercent(rate.count, rate.total)} (${formatRate(rate)})`)
        .join(' vs ')
}

export function createShareText({ caption, teams, detail }: ShareSummary): string {
    const [left, right] = teams
    const result = `${describeTeam(left)} ${formatScore(left.score, right.score)} ${describeTeam(right)}`
    const figures = hasRodStatistics(teams)
        ? [
              `Conversion: ${formatRatePair(teams, getConversion)}`,
              `Midfield passes: ${formatRatePair(teams, getPassSuccess)}`,
          ]
        : []
    return [result, ...(detail ? [detail] : []), caption, ...figures].join('\n')
}
