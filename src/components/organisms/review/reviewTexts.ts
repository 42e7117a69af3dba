import type { SetVideo } from '@/services/data/recordings/loadSetVideo'
import type { UnusualScoreReason } from '@/statistics/review'
import { formatCount } from '@/utils/formatNumber'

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

/** What finishing does to the video, which goes only with the last of its sets. */
export function describeFinish({ isMissing, setCount }: SetVideo): string {
    const finality = 'The statistics stay, but this review cannot be repeated.'
    if (isMissing) return finality
    return setCount > 1
        ? `The video stays for its ${formatCount(setCount - 1, 'other set')} and is deleted with the last one. ${finality}`
        : `The video will be deleted from Fivebar. ${finality} An original in your photo library is not touched.`
}
