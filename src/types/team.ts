export const TEAM_COLORS = [
    'red',
    'blue',
    'yellow',
    'green',
    'black',
    'white',
    'gray',
    'orange',
] as const
export type TeamColor = (typeof TEAM_COLORS)[number]

/**
 * The attacker holds the midfield and attack rods, the defender the goalie and defense rods.
 * Singles has one player in both roles. An id outlives its player, who then reads as unknown.
 */
export interface Lineup {
    attackPlayerId: string
    defensePlayerId: string
}

export interface LineupSegment extends Lineup {
    /**
     * The video time from which the lineup holds. It is null for a team's first segment, and for a
     * relay leg whose start follows the score.
     */
    startMs: number | null
}

export interface TeamSlot {
    /** The color of the figures, which stays with the table side when the players change sides. */
    color: TeamColor
    /** At least one, in playing order. In a relay both teams have one segment a leg. */
    segments: LineupSegment[]
}
