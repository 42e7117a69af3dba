import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { LinkButton } from '@/components/atoms/LinkButton'
import { ConfirmDialog } from '@/components/molecules/ConfirmDialog'
import { Notice } from '@/components/molecules/Notice'
import { listOpenRestarts } from '@/hooks/review/reviewItems'
import type { Review } from '@/hooks/review/useReview'
import { findUnusualScoreReason } from '@/statistics/review'
import { SPACING } from '@/theme'
import { formatScore } from '@/utils/formatNumber'
import { FinalScore } from './FinalScore'
import {
    describeFinish,
    describeRestarts,
    describeSplitSuggestion,
    UNUSUAL_SCORE_MESSAGES,
} from './reviewTexts'

export interface FinishDialogProps {
    review: Review
    onFinish: () => void
    onCancel: () => void
}

/** The last look at the result. Its questions never keep the user from finishing. */
export function FinishDialog({ review, onFinish, onCancel }: FinishDialogProps): JSX.Element {
    const { detail, video, items, selection, split } = review
    const { set } = detail

    /** Only the most consequential one is asked. */
    function renderQuestion(): JSX.Element | null {
        const title = `Did it end ${formatScore(set.score.A, set.score.B)}?`
        const suggestion = items.find(item => item.kind === 'split')?.suggestion
        if (suggestion) {
            return (
                <Notice
                    icon="content-cut"
                    title={title}
                    message={describeSplitSuggestion(suggestion)}
                >
                    {renderLink('Split into two sets', () => split.propose(suggestion.tMs))}
                </Notice>
            )
        }
        const restarts = listOpenRestarts(detail, selection.dismissedKeys)
        if (restarts.length > 0) {
            return (
                <Notice icon="magnify" title={title} message={describeRestarts(restarts.length)}>
                    {renderLink('Open the score check', () => selection.playRestart(restarts[0]))}
                </Notice>
            )
        }
        const reason = findUnusualScoreReason(set.score, set)
        return (
            reason && (
                <Notice
                    icon="help-circle-outline"
                    title={title}
                    message={UNUSUAL_SCORE_MESSAGES[reason]}
                />
            )
        )
    }

    function renderLink(label: string, onFollow: () => void): JSX.Element {
        function followLink(): void {
            onCancel()
            onFollow()
        }
        return (
            <View style={styles.link}>
                <LinkButton label={label} onPress={followLink} />
            </View>
        )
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
            {renderQuestion()}
        </ConfirmDialog>
    )
}

const styles = StyleSheet.create({
    link: { marginTop: -SPACING.xs, marginBottom: -SPACING.md },
})
