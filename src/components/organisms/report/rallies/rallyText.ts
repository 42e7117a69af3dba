import { getTeamLabel, type SetReportData } from '@/components/organisms/report/set/setReportData'
import type { DerivedPossession, Rally } from '@/statistics'
import { findIntervalIndex, getIntervalLineup, isBackRod } from '@/statistics'
import type { BySide, ReleaseType } from '@/types'
import { formatVideoTime } from '@/utils/formatTime'
import { GOAL_TYPE_LABELS } from '@/utils/labels'

export interface RallyItem {
    rally: Rally
    /** The score after the rally. */
    score: BySide<number>
    title: string
    subtitle: string
}

const RELEASE_LABELS: Record<ReleaseType, string> = {
    shot: 'Shot',
    pass: 'Pass',
    clearance: 'Clearance',
    controlLoss: 'Loose ball',
}

export function getHolderName(report: SetReportData, possession: DerivedPossession): string {
    const { intervals } = report.statistics
    const interval = intervals[findIntervalIndex(intervals, possession.startMs)]
    const lineup = getIntervalLineup(report.set, interval, possession.team)
    return report.playerNames.getPlayerName(
        isBackRod(possession.rod) ? lineup.defensePlayerId : lineup.attackPlayerId,
    )
}

/** What became of `rally.possessions[index]`: "Pass to own attack", "Shot, goal". */
export function describeRelease({ possessions, goal }: Rally, index: number): string {
    const possession = possessions[index]
    const release = RELEASE_LABELS[possession.releaseType]
    if (goal?.possession === possession) {
        return goal.isOwnGoal ? 'Own goal' : 'Shot, goal'
    }
    if (possession.targetRod === null) {
        return goal ? `${release}, then the goal` : `${release}, play stopped`
    }
    if (possessions[index + 1].team !== possession.team) {
        return `${release}, lost to their ${possession.targetRod}`
    }
    return possession.releaseType === 'shot'
        ? `Shot, back to own ${possession.targetRod}`
        : `${release} to own ${possession.targetRod}`
}

function describeResult(report: SetReportData, { goal }: Rally): string {
    if (!goal) {
        return 'No goal'
    }
    const team = getTeamLabel(report.set, goal.team)
    if (goal.isOwnGoal) {
        return `Own goal for ${team}`
    }
    return goal.possession ? `${team} goal from the ${goal.possession.rod}` : `${team} goal`
}

function describeCircumstances(report: SetReportData, { goal, endMs }: Rally): string {
    const parts = [formatVideoTime(endMs - report.set.startMs)]
    if (goal?.possession) {
        parts.push(getHolderName(report, goal.possession))
    }
    if (goal?.type === 'inOut') {
        parts.push(GOAL_TYPE_LABELS.inOut)
    }

    return parts.join(' · ')
}

export function listRallyItems(report: SetReportData): RallyItem[] {
    const score = { A: 0, B: 0 }
    return report.statistics.rallies.map(rally => {
        if (rally.goal) {
            score[rally.goal.team] += 1
        }
        return {
            rally,
            score: { ...score },
            title: describeResult(report, rally),
            subtitle: describeCircumstances(report, rally),
        }
    })
}
