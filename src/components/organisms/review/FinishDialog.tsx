import type { JSX } from 'react'
import { LinkButton } from '@/components/atoms/LinkButton'
import { ConfirmDialog } from '@/components/molecules/ConfirmDialog'
import { Notice } from '@/components/molecules/Notice'
import { listOpenRestarts } from '@/hooks/review/reviewItems'
import type { Review } from '@/hooks/review/useReview'
import { findUnusualScoreReason } from '@/statistics/review'
import { formatScore } from '@/utils/formatNumber'
import { FinalScore } from './FinalScore'
import { describeFinish, describeRestarts, UNUSUAL_SCORE_MESSAGES } from './reviewTexts'

export interface FinishDialogProps {
    review: Review
    onFinish: () => void
    onCancel: () => void
}

/** The last look at the result. Its questions never keep the user from finishing. */
export function FinishDialog({ review, onFinish, onCancel }: FinishDialogProps): JSX.Element {
    const { detail, video, selection } = review
    const { set } = detail
    const restarts = listOpenRestarts(detail, selection.dismissedKeys)
    const unusualReason = findUnusualScoreReason(set.score, set)
    const question = `Did it end ${formatScore(set.score.A, set.score.B)}?`

    function showScoreCheck(): void {
        onCancel()
        selection.playRestart(restarts[0])
    }

    return (
        <ConfirmDialog
            title="Finish review?"
            message={describeFinish(video)}
            confirmLabel="Finish"
            cancelLabel="Not yet"
            onConfirm={onFinish}
            onCancel={onCancel}
        >
            <FinalScore set={set} />
            {restarts.length > 0 ? (
                <Notice icon="magnify" title={question} message={describeRestarts(restarts.length)}>
                    <LinkButton label="Open the score check" onPress={showScoreCheck} />
                </Notice>
            ) : (
                unusualReason && (
                    <Notice
                        icon="help-circle-outline"
                        title={question}
                        message={UNUSUAL_SCORE_MESSAGES[unusualReason]}
                    />
                )
            )}
        </ConfirmDialog>
    )
}
