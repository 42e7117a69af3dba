import type { BySide, LineupSegment, TeamSlot } from '@/types'

/** The times at which a doubles team switched positions, in ascending order. */
export function listSwitchTimes(team: TeamSlot): number[] {
    return team.segments.slice(1).flatMap(segment => segment.startMs ?? [])
}

/** Returns `team` with its first lineup, whose two players switch positions at each of `timesMs`. */
export function applySwitchTimes(team: TeamSlot, timesMs: readonly number[]): TeamSlot {
    const segments: LineupSegment[] = [team.segments[0]]
    for (const startMs of [...new Set(timesMs)].sort((left, right) => left - right)) {
        const { attackPlayerId, defensePlayerId } = segments[segments.length - 1]
        segments.push({ startMs, attackPlayerId: defensePlayerId, defensePlayerId: attackPlayerId })
    }
    return { ...team, segments }
}

/** Starts a relay leg at `startMs` for both teams. With null, its start follows the score again. */
export function applyLegStart(
    teams: BySide<TeamSlot>,
    legIndex: number,
    startMs: number | null,
): BySide<TeamSlot> {
    const updateTeam = (team: TeamSlot): TeamSlot => ({
        ...team,
        segments: team.segments.map((segment, index) =>
            index === legIndex ? { ...segment, startMs } : segment,
        ),
    })
    return { A: updateTeam(teams.A), B: updateTeam(teams.B) }
}
