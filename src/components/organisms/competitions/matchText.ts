import type { MatchResult } from '@/statistics'
import type { Competition } from '@/types'
import { formatScore } from '@/utils/formatNumber'
import { formatDate } from '@/utils/formatTime'
import { FORMAT_LABELS } from '@/utils/labels'

/** "11 Jan 2027 · 2 vs 2". */
export function describeCompetition({ date, format }: Competition): string {
    return `${formatDate(date)} · ${FORMAT_LABELS[format]}`
}

/** "Goals 12–10 (5–3, 2–5, 5–2)", or undefined while no set is done. */
export function describeSetScores({ teams, setScores }: MatchResult): string | undefined {
    if (setScores.length === 0) return undefined
    const total = `Goals ${formatScore(teams[0].goalCount, teams[1].goalCount)}`
    const scores = setScores.map(score => formatScore(...score)).join(', ')
    return setScores.length === 1 ? total : `${total} (${scores})`
}
