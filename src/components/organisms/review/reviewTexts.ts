import type { SetVideo } from '@/services/data/recordings/loadSetVideo'
import type { SplitSuggestion, UnusualScoreReason } from '@/statistics/review'
import { formatScore } from '@/utils/formatNumber'

export const UNUSUAL_SCORE_MESSAGES: Record<UnusualScoreReason, string> = {
    noGoals: 'No goal is confirmed. If any were scored, add them while you still have the video.',
    draw: 'A set rarely ends level. A goal may be missing.',
    tooLow: 'Neither team reached a winning score. A goal may be missing.',
    tooHigh: 'That is a lot for one set. If the video holds several, split it first.',
}

export function describeRestarts(restartCount: number): string {
    const frequency = restartCount === 1 ? 'once' : `${restartCount} times`
    return `Play restarted from midfield ${frequency} without a goal.`
}

export function describeSplitSuggestion({ reason, score, pauseMs }: SplitSuggestion): string {
    const scoreText = formatScore(score.A, score.B)
    return reason === 'winningScore'
        ? `Play goes on after a winning score of ${scoreText}.`
        : `Play stops for ${Math.round(pauseMs / 1000)} seconds at ${scoreText}.`
}

/** What finishing does to the video, which goes only with the last of its sets. */
export function describeFinish({ isMissing, setCount }: SetVideo): string {
    const finality = 'The statistics stay, but this review cannot be repeated.'
    if (isMissing) return finality
    return setCount > 1
        ? `The video stays until its last set is done. ${finality}`
        : 'The video will be deleted, so this review cannot be repeated. The statistics stay, and so does an original in your photo library.'
}
