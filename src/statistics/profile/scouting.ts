import {
    GOAL_PARTS,
    PASS_ROUTES,
    type Counts,
    type GoalPart,
    type PassRoute,
} from '../counts/types'
import { findHabit, type Habit } from '../habits'
import { summarizeAttack } from '../summaries/attack'
import { summarizeMidfield } from '../summaries/midfield'
import { summarizeTempo, type TempoSummary } from '../summaries/tempo'

export interface Scouting {
    shots: Habit<GoalPart>
    passes: Habit<PassRoute>
    shotTempo: TempoSummary
    passTempo: TempoSummary
}

export function buildScouting(counts: Counts): Scouting {
    return {
        shots: findHabit(GOAL_PARTS, summarizeAttack(counts).goalParts),
        passes: findHabit(PASS_ROUTES, summarizeMidfield(counts).routes),
        shotTempo: summarizeTempo(counts, 'attackShots'),
        passTempo: summarizeTempo(counts, 'midfieldPasses'),
    }
}
