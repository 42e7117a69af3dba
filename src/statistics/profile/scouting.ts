import {
    type Counts,
    GOAL_PARTS,
    type GoalPart,
    PASS_ROUTES,
    type PassRoute,
} from '@/statistics/counts/types'
import { findHabit, type Habit } from '@/statistics/habits'
import { summarizeAttack } from '@/statistics/summaries/attack'
import { summarizeMidfield } from '@/statistics/summaries/midfield'
import { summarizeTempo, type TempoSummary } from '@/statistics/summaries/tempo'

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
