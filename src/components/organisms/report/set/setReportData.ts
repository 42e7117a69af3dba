import type { ReportTeam, ReportTeams } from '@/components/organisms/report/Scoreboard'
import { deriveSetStatistics, type SetStatistics } from '@/statistics'
import type { GameSet, SetRecord, Side } from '@/types'
import { COLOR_LABELS } from '@/utils/labels'
import { listPlayerIds, type PlayerNames } from '@/utils/playerNames'

/** All that the report of one set shows. */
export interface SetReportData {
    set: GameSet
    statistics: SetStatistics
    playerNames: PlayerNames
    /** Team A, then team B. */
    teams: ReportTeams
}

export function getTeamLabel(set: GameSet, side: Side): string {
    return COLOR_LABELS[set.teams[side].color]
}

export function createSetReportData(record: SetRecord, playerNames: PlayerNames): SetReportData {
    const { set } = record
    const statistics = deriveSetStatistics(record)
    const createTeam = (side: Side): ReportTeam => ({
        label: getTeamLabel(set, side),
        name: playerNames.getTeamName(set.teams[side]),
        playerNames: listPlayerIds(set.teams[side].segments).map(playerNames.getPlayerName),
        color: set.teams[side].color,
        score: statistics.score[side],
        counts: statistics.counts[side],
    })
    return { set, statistics, playerNames, teams: [createTeam('A'), createTeam('B')] }
}
