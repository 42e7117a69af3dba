import type { JSX } from 'react'
import { Button } from '@/components/atoms/Button'
import { DiscardDialog } from '@/components/molecules/DiscardDialog'
import { useFullScreen } from '@/hooks/review/useFullScreen'
import type { GoalDraft } from '@/hooks/review/useGoalActions'
import { useReview } from '@/hooks/review/useReview'
import { useBackAction } from '@/hooks/useBackAction'
import { useCloseGuard } from '@/hooks/useCloseGuard'
import { useLayout } from '@/hooks/useLayout'
import { useToggle } from '@/hooks/useToggle'
import type { SetVideo } from '@/services/data/recordings/loadSetVideo'
import type { SetDetail } from '@/services/data/sets/loadSetDetail'
import { FinishDialog } from './FinishDialog'
import { FullScreenActions } from './FullScreenActions'
import { GoalEditor } from './GoalEditor'
import { PlaybackControls } from './PlaybackControls'
import { ReviewHeader } from './ReviewHeader'
import { type PanelParts, ReviewLayout } from './ReviewLayout'
import { ReviewList } from './ReviewList'
import { ReviewVideo } from './ReviewVideo'
import { ScorePanel } from './ScorePanel'
import { SplitDialog } from './SplitDialog'
import { StatisticsSheet } from './StatisticsSheet'

export interface GoalReviewProps {
    detail: SetDetail
    video: SetVideo
    onFinish: () => void
}

export function GoalReview({ detail, video, onFinish }: GoalReviewProps): JSX.Element {
    const review = useReview(detail, video)
    const { pendingCount, goalActions, split } = review
    const { playback, inputLock } = review.selection
    const { draft } = goalActions
    const { isNarrow, isWide } = useLayout()
    const aspectRatio = video.widthPx / video.heightPx
    const fullScreen = useFullScreen(aspectRatio)
    const statisticsSheet = useToggle()
    const finishDialog = useToggle()
    // The editor needs its panel, so it suspends full screen.
    const isFullScreen = fullScreen.isOpen && draft === null
    const editorGuard = useCloseGuard(goalActions.hasDraftChanges, goalActions.closeEditor)
    useBackAction(
        isFullScreen || draft !== null,
        draft ? editorGuard.requestClose : fullScreen.close,
    )
    const hasShortLabels = isNarrow || isWide

    function askToFinish(): void {
        playback.pause()
        finishDialog.open()
    }

    function renderEditorParts(goalDraft: GoalDraft): PanelParts {
        return {
            score: null,
            list: <GoalEditor draft={goalDraft} review={review} />,
            secondaryButton: (
                <Button variant="outlined" label="Cancel" onPress={goalActions.closeEditor} />
            ),
            primaryButton: (
                <Button
                    label="Save goal"
                    isCompact
                    isDisabled={goalDraft.team === null}
                    onPress={goalActions.saveDraft}
                />
            ),
        }
    }

    function renderListParts(): PanelParts {
        return {
            score: <ScorePanel review={review} onOpenStatistics={statisticsSheet.open} />,
            list: <ReviewList review={review} />,
            secondaryButton: (
                <Button
                    variant="outlined"
                    icon="plus"
                    label="Add goal"
                    isCompact
                    onPress={goalActions.startAdding}
                />
            ),
            primaryButton: (
                <Button
                    label={hasShortLabels ? 'Finish' : 'Finish review'}
                    accessibilityLabel="Finish review"
                    isCompact
                    isDisabled={pendingCount > 0}
                    onPress={askToFinish}
                />
            ),
        }
    }

    return (
        <>
            <ReviewLayout
                aspectRatio={aspectRatio}
                isFullScreen={isFullScreen}
                isLocked={inputLock.isLocked}
                header={<ReviewHeader review={review} />}
                video={<ReviewVideo setId={detail.set.id} video={video} playback={playback} />}
                controls={
                    <PlaybackControls
                        set={detail.set}
                        goals={detail.goals}
                        playback={playback}
                        hasVideo={isFullScreen || !(video.isMissing || playback.hasFailed)}
                        fullScreen={draft ? null : fullScreen}
                    />
                }
                fullScreenActions={<FullScreenActions review={review} />}
                {...(draft ? renderEditorParts(draft) : renderListParts())}
            />
            <DiscardDialog guard={editorGuard} message="This goal has not been saved." />
            {split.atMs !== null && <SplitDialog record={detail} atMs={split.atMs} split={split} />}
            {statisticsSheet.isOpen && (
                <StatisticsSheet review={review} onDismiss={statisticsSheet.close} />
            )}
            {finishDialog.isOpen && (
                <FinishDialog review={review} onFinish={onFinish} onCancel={finishDialog.close} />
            )}
        </>
    )
}
