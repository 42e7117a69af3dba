import type {
    ByRod,
    CameraPosition,
    CompetitionKind,
    GoalType,
    SetFormat,
    TeamColor,
} from '@/types'

export const UNKNOWN_PLAYER_NAME = 'Unknown player'

export const COLOR_LABELS: Record<TeamColor, string> = {
    red: 'Red',
    blue: 'Blue',
    yellow: 'Yellow',
    green: 'Green',
    black: 'Black',
    white: 'White',
    gray: 'Gray',
    orange: 'Orange',
}

export const FORMAT_LABELS: Record<SetFormat, string> = {
    '1v1': '1 vs 1',
    '2v2': '2 vs 2',
    relay: 'Relay',
}

/** "Club night · Set 2", or the format of a set outside any match. */
export function formatSetOccasion(
    format: SetFormat,
    { matchName, setNumber }: { matchName: string | null; setNumber: number | null },
): string {
    return matchName === null ? FORMAT_LABELS[format] : `${matchName} · Set ${setNumber}`
}

export const ROD_LABELS: ByRod<string> = {
    goalie: 'Goalie',
    defense: 'Defense',
    midfield: 'Midfield',
    attack: 'Attack',
}

export const SHORT_ROD_LABELS: ByRod<string> = {
    goalie: 'Goalie',
    defense: 'Def',
    midfield: 'Mid',
    attack: 'Att',
}

export const GOAL_TYPE_LABELS: Record<GoalType, string> = {
    normal: 'Normal',
    inOut: 'In-and-out',
}

export const CAMERA_POSITION_LABELS: Record<CameraPosition, string> = {
    overhead: 'Overhead',
    behindGoal: 'Behind a goal',
}

export const COMPETITION_KIND_LABELS: Record<CompetitionKind, string> = {
    match: 'Match',
    tournament: 'Tournament',
}
