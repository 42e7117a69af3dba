import { MIN_COVERAGE } from '@/analysis'
import { RODS, type Side, SIDES } from '@/types'
import type { VideoAnalysis } from './videoAnalysis'

function formatPercent(fraction: number | null): string {
    return fraction === null ? '-' : `${Math.round(fraction * 100)}%`
}

function formatTimestamp(tMs: number): string {
    const minutes = String(Math.floor(tMs / 60_000)).padStart(2, '0')
    const seconds = (Math.floor((tMs % 60_000) / 100) / 10).toFixed(1).padStart(4, '0')
    return `${minutes}:${seconds}`
}

function formatGoal(goal: VideoAnalysis['goals'][number]): string {
    const source = `${goal.isOwnGoal ? 'own goal ' : ''}from ${goal.rod ?? 'an unknown rod'}`
    const confidence = `confidence ${formatPercent(goal.confidence)}`
    return `  ${formatTimestamp(goal.tMs)}  team ${goal.team}, ${goal.type}, ${source}, ${confidence}`
}

function formatTeam(side: Side, { stats: { [side]: stats } }: VideoAnalysis): string[] {
    const tempo = `median ${stats.tempoMedianMs} ms, IQR ${stats.tempoIqrMs} ms`
    return [
        `Team ${side}`,
        `  possessions  ${RODS.map(rod => `${rod} ${stats.possessions[rod]}`).join(', ')}`,
        `  attack       conversion ${formatPercent(stats.attackConversion)}`,
        `  midfield     ${stats.midfieldPasses} of ${stats.midfieldPassAttempts} passes, direct goals ${stats.midfieldDirectGoals}`,
        `  clearances   to midfield ${stats.clearancesToMid}, to attack ${stats.clearancesToAttack}, intercepted ${stats.clearancesIntercepted}`,
        `  tempo        ${stats.tempoMedianMs === null ? '-' : tempo}${stats.regularityFlag ? ', regular' : ''}`,
    ]
}

export function formatSummary(analysis: VideoAnalysis): string {
    const { status, coverage, durationMs, fps, goals } = analysis
    const score = SIDES.map(side => `${side} ${goals.filter(goal => goal.team === side).length}`)
    return [
        `Video   ${formatTimestamp(durationMs)} at ${fps.toFixed(2)} fps`,
        `Status  ${status}: ball seen in ${formatPercent(coverage.overall)} of the frames in play (minimum ${formatPercent(MIN_COVERAGE)})`,
        `Goals   ${score.join(', ')}`,
        ...goals.map(formatGoal),
        ...SIDES.flatMap(side => formatTeam(side, analysis)),
    ].join('\n')
}
