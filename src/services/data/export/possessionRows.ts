import {
    type DerivedPossession,
    findIntervalIndex,
    getIntervalLineup,
    isBackRod,
} from '@/statistics'
import {
    type Point,
    type PossessionOutcome,
    type ReleaseType,
    TABLE_LENGTH_MM,
    TABLE_WIDTH_MM,
} from '@/types'
import { ROD_LABELS } from '@/utils/labels'
import type { ExportedSet } from './exportedSet'
import type { CsvCell } from './formatCsv'

export const POSSESSIONS_HEADER = [
    'Set ID',
    'Date',
    'Rally',
    'Team',
    'Player',
    'Rod',
    'Start (ms)',
    'Duration (ms)',
    'Action',
    'Outcome',
    'Next rod',
    'From x (mm)',
    'From y (mm)',
    'To x (mm)',
    'To y (mm)',
]

const EVENT_LABELS: Record<ReleaseType | PossessionOutcome, string> = {
    shot: 'Shot',
    pass: 'Pass',
    clearance: 'Clearance',
    controlLoss: 'Lost control',
    goal: 'Goal',
    lost: 'Lost',
    shotMissed: 'Shot missed',
}

function listPositionCells({ x, y }: Point): CsvCell[] {
    return [Math.round(x * TABLE_LENGTH_MM), Math.round(y * TABLE_WIDTH_MM)]
}

function buildRow(exported: ExportedSet, possession: DerivedPossession): CsvCell[] {
    const { set, statistics } = exported
    const { team, rod, startMs, outcome, targetRod } = possession
    const interval = statistics.intervals[findIntervalIndex(statistics.intervals, startMs)]
    const { attackPlayerId, defensePlayerId } = getIntervalLineup(set, interval, team)
    return [
        set.id,
        exported.date,
        possession.rallyIndex + 1,
        team,
        exported.names.getPlayerName(isBackRod(rod) ? defensePlayerId : attackPlayerId),
        ROD_LABELS[rod],
        Math.round(startMs - set.startMs),
        Math.round(possession.endMs - startMs),
        EVENT_LABELS[possession.releaseType],
        outcome && EVENT_LABELS[outcome],
        targetRod && ROD_LABELS[targetRod],
        ...listPositionCells(possession.releasePosition),
        ...listPositionCells(possession.endPosition),
    ]
}

/** One row a counted possession. x runs from team A's goal line. */
export function buildPossessionRows(exported: ExportedSet): CsvCell[][] {
    return exported.statistics.possessions.map(possession => buildRow(exported, possession))
}
