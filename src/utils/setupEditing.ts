import mapValues from 'lodash/mapValues'
import {
    DEFAULT_GOALS_PER_LEG,
    type Lineup,
    type LineupSegment,
    OPPOSING_SIDE,
    type SetFormat,
    type SetSetup,
    type Side,
    type TeamColor,
    type TeamSlot,
} from '@/types'

/** Stands for a player who has not been chosen yet. Validation refuses it. */
export const NO_PLAYER = ''
export const MIN_LEG_COUNT = 2

export interface PlayerSlot {
    side: Side
    segmentIndex: number
    role: keyof Lineup
}

const EMPTY_SEGMENT: LineupSegment = {
    startMs: null,
    attackPlayerId: NO_PLAYER,
    defensePlayerId: NO_PLAYER,
}

export const EMPTY_SETUP: SetSetup = {
    competitionId: null,
    format: '1v1',
    cameraPosition: 'overhead',
    goalsPerLeg: null,
    teams: {
        A: { color: 'red', segments: [EMPTY_SEGMENT] },
        B: { color: 'blue', segments: [EMPTY_SEGMENT] },
    },
}

/** Drops every other field of a `GameSet`. */
export function extractSetup(set: SetSetup): SetSetup {
    const { competitionId, format, cameraPosition, goalsPerLeg, teams } = set
    return { competitionId, format, cameraPosition, goalsPerLeg, teams }
}

function mapSegments(
    setup: SetSetup,
    transform: (segments: LineupSegment[], side: Side) => LineupSegment[],
): SetSetup {
    const mapTeam = (side: Side): TeamSlot => ({
        ...setup.teams[side],
        segments: transform(setup.teams[side].segments, side),
    })
    return { ...setup, teams: { A: mapTeam('A'), B: mapTeam('B') } }
}

export function mapPlayerIds(setup: SetSetup, transform: (playerId: string) => string): SetSetup {
    return mapSegments(setup, segments =>
        segments.map(({ startMs, ...lineup }) => ({ startMs, ...mapValues(lineup, transform) })),
    )
}

/** Keeps as much of each team's first lineup as the new format holds. */
export function changeFormat(setup: SetSetup, format: SetFormat): SetSetup {
    if (format === setup.format) return setup
    const goalsPerLeg = format === 'relay' ? DEFAULT_GOALS_PER_LEG : null
    return mapSegments({ ...setup, format, goalsPerLeg }, ([first]) => {
        const isSinglePlayer = first.attackPlayerId === first.defensePlayerId
        switch (format) {
            case '1v1':
                return [{ ...first, defensePlayerId: first.attackPlayerId }]
            case '2v2':
                return [isSinglePlayer ? { ...first, defensePlayerId: NO_PLAYER } : first]
            case 'relay':
                return [
                    { ...first, defensePlayerId: first.defensePlayerId || first.attackPlayerId },
                    EMPTY_SEGMENT,
                ]
        }
    })
}

/** The players change sides. The colors are the figures', so they stay. */
export function swapPlayers(setup: SetSetup): SetSetup {
    return mapSegments(setup, (_, side) => setup.teams[OPPOSING_SIDE[side]].segments)
}

/** Choosing the opponent's color gives the opponent this team's previous one. */
export function changeColor(setup: SetSetup, side: Side, color: TeamColor): SetSetup {
    const previousColor = setup.teams[side].color
    const teams = mapValues(setup.teams, (team, teamSide) => {
        if (teamSide === side) return { ...team, color }
        return team.color === color ? { ...team, color: previousColor } : team
    })
    return { ...setup, teams }
}

/**
 * In singles and doubles, a player who is already at the table swaps slots with the one replaced.
 * In a relay only the one leg changes, and a leg's only player holds both roles.
 */
export function assignPlayer(setup: SetSetup, slot: PlayerSlot, playerId: string): SetSetup {
    const segment = setup.teams[slot.side].segments[slot.segmentIndex]
    const previousId = segment[slot.role]
    const swapIds = (id: string): string => {
        if (id === playerId) return previousId
        return id === previousId && id !== NO_PLAYER ? playerId : id
    }
    const swapped = setup.format === 'relay' ? setup : mapPlayerIds(setup, swapIds)
    const holdsBothRoles =
        setup.format !== '2v2' &&
        segment.attackPlayerId === segment.defensePlayerId &&
        (slot.role === 'attackPlayerId' || previousId === NO_PLAYER)
    const change = holdsBothRoles
        ? { attackPlayerId: playerId, defensePlayerId: playerId }
        : { [slot.role]: playerId }
    const assigned = mapSegments(swapped, (segments, side) =>
        segments.map((entry, index) =>
            side === slot.side && index === slot.segmentIndex ? { ...entry, ...change } : entry,
        ),
    )
    // A switch that was added while the slot was empty still lacks the player.
    return setup.format === '2v2'
        ? setSwitchTimes(assigned, slot.side, listSwitchTimes(assigned.teams[slot.side]))
        : assigned
}

export function addLeg(setup: SetSetup): SetSetup {
    return mapSegments(setup, segments => [...segments, EMPTY_SEGMENT])
}

export function removeLeg(setup: SetSetup, legIndex: number): SetSetup {
    return mapSegments(setup, segments =>
        segments
            .filter((_, index) => index !== legIndex)
            .map((segment, index) => (index === 0 ? { ...segment, startMs: null } : segment)),
    )
}

/** A `startMs` of null lets the leg's start follow the score. */
export function setLegStart(setup: SetSetup, legIndex: number, startMs: number | null): SetSetup {
    return mapSegments(setup, segments =>
        segments.map((segment, index) => (index === legIndex ? { ...segment, startMs } : segment)),
    )
}

export function listSwitchTimes(team: TeamSlot): number[] {
    return team.segments.flatMap(segment => segment.startMs ?? [])
}

/** Makes the doubles partners on `side` swap roles at each of `timesMs`. */
export function setSwitchTimes(setup: SetSetup, side: Side, timesMs: number[]): SetSetup {
    return mapSegments(setup, (segments, teamSide) => {
        if (teamSide !== side) return segments
        const [first] = segments
        const switched = {
            attackPlayerId: first.defensePlayerId,
            defensePlayerId: first.attackPlayerId,
        }
        const switches = [...new Set(timesMs)]
            .sort((earlier, later) => earlier - later)
            .map((startMs, index) => ({ ...(index % 2 === 0 ? switched : first), startMs }))
        return [first, ...switches]
    })
}

/** The same teams for another set. Doubles partners start in the roles in which they finished. */
export function createNextSetup(previous: SetSetup, hasChangedSides: boolean): SetSetup {
    const setup = mapSegments(extractSetup(previous), segments =>
        (previous.format === 'relay' ? segments : segments.slice(-1)).map(segment => ({
            ...segment,
            startMs: null,
        })),
    )
    return hasChangedSides ? swapPlayers(setup) : setup
}
