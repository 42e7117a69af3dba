import { getConversion, type RodStats } from '@/statistics'
import { RODS, type Side, SIDES } from '@/types'
import { COLOR_LABELS, FORMAT_LABELS } from '@/utils/labels'
import type { ExportedSet } from './exportedSet'
import type { CsvCell } from './formatCsv'

const COMMON_HEADER = ['Set ID', 'Date', 'Tournament', 'Match', 'Format', 'Duration (s)']
const TEAM_HEADER = ['players', 'color', 'goals']

const ROD_STAT_COLUMNS: Record<string, (stats: RodStats) => CsvCell> = {
    ...Object.fromEntries(
        RODS.map(rod => [`${rod} possessions`, (stats: RodStats) => stats.possessions[rod]]),
    ),
    'midfield passes completed': stats => stats.midfieldPasses,
    'midfield passes attempted': stats => stats.midfieldPassAttempts,
    'midfield goals': stats => stats.midfieldDirectGoals,
    'clearances to midfield': stats => stats.clearancesToMid,
    'clearances to attack': stats => stats.clearancesToAttack,
    'clearances intercepted': stats => stats.clearancesIntercepted,
    'usual tempo (ms)': stats => stats.tempoMedianMs,
    'tempo spread (ms)': stats => stats.tempoIqrMs,
    'readable tempo': stats => (stats.regularityFlag ? 'yes' : 'no'),
}
const STATISTICS_HEADER = ['attack goals', ...Object.keys(ROD_STAT_COLUMNS)]

function listTeamCells({ set, names }: ExportedSet, side: Side): CsvCell[] {
    const team = set.teams[side]
    return [names.getTeamName(team), COLOR_LABELS[team.color], set.score[side]]
}

function listStatisticsCells({ statistics }: ExportedSet, side: Side): CsvCell[] {
    if (!statistics.isTracked) {
        return STATISTICS_HEADER.map(() => null)
    }
    return [
        getConversion(statistics.counts[side]).count,
        ...Object.values(ROD_STAT_COLUMNS).map(getCell => getCell(statistics.rodStats[side])),
    ]
}

function repeatForSides(header: string[]): string[] {
    return SIDES.flatMap(side => header.map(name => `Team ${side} ${name}`))
}

export const SETS_HEADER = [
    ...COMMON_HEADER,
    ...repeatForSides(TEAM_HEADER),
    ...repeatForSides(STATISTICS_HEADER),
]

/** The statistics of a set without tracking are empty. */
export function buildSetRow(exported: ExportedSet): CsvCell[] {
    const { set, date, tournamentName, matchName } = exported
    return [
        set.id,
        date,
        tournamentName,
        matchName,
        FORMAT_LABELS[set.format],
        Math.round((set.endMs - set.startMs) / 1000),
        ...SIDES.flatMap(side => listTeamCells(exported, side)),
        ...SIDES.flatMap(side => listStatisticsCells(exported, side)),
    ]
}
