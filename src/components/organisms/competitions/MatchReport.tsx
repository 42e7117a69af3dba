import { type JSX, useMemo } from 'react'
import { ScreenHeader } from '@/components/molecules/ScreenHeader'
import { createReportTabs } from '@/components/organisms/report/createReportTabs'
import { hasRodStatistics } from '@/components/organisms/report/reportSubject'
import type { ReportTeam, ReportTeams } from '@/components/organisms/report/Scoreboard'
import { ShareButton } from '@/components/organisms/report/share/ShareButton'
import { TeamReport } from '@/components/organisms/report/TeamReport'
import { usePlayerNames } from '@/hooks/usePlayerNames'
import type { MatchDetail } from '@/services/data/competitions/loadMatch'
import type { MatchResult } from '@/statistics'
import { formatDate } from '@/utils/formatTime'
import { CompetitionMenu } from './CompetitionMenu'
import { MatchSetsPage } from './MatchSetsPage'
import { describeSetScores } from './matchText'

export interface MatchReportProps {
    detail: MatchDetail
    result: MatchResult
}

export function MatchReport({ detail, result }: MatchReportProps): JSX.Element {
    const { match, counts } = detail
    const { getPlayerName, joinPlayerNames } = usePlayerNames()
    const teams = useMemo((): ReportTeams => {
        const createTeam = (index: number): ReportTeam => {
            const { playerIds, color, setsWon } = result.teams[index]
            const name = joinPlayerNames(playerIds)
            const playerNames = playerIds.map(getPlayerName)
            return { name, playerNames, label: name, color, score: setsWon, counts: counts[index] }
        }
        return [createTeam(0), createTeam(1)]
    }, [result, counts, getPlayerName, joinPlayerNames])
    const tabs = [
        { key: 'sets', title: 'Sets', content: <MatchSetsPage detail={detail} result={result} /> },
        ...(hasRodStatistics(teams) ? createReportTabs(teams) : []),
    ]
    const caption = `${match.name} · ${formatDate(match.date)}`
    const setScores = describeSetScores(result)
    return (
        <>
            <ScreenHeader title={match.name}>
                {setScores && <ShareButton summary={{ caption, teams, detail: setScores }} />}
                <CompetitionMenu competition={match} />
            </ScreenHeader>
            <TeamReport teams={teams} tabs={tabs} />
        </>
    )
}
