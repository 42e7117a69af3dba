import type { JSX } from 'react'
import { Button } from '@/components/atoms/Button'
import { useReview } from '@/hooks/review/useReview'
import { useBackAction } from '@/hooks/useBackAction'
import { useLayout } from '@/hooks/useLayout'
import { useToggle } from '@/hooks/useToggle'
import type { SetVideo } from '@/services/data/recordings/loadSetVideo'
import type { SetDetail } from '@/services/data/sets/loadSetDetail'
import { FinishDialog } from './FinishDialog'
import { FullScreenActions } from './FullScreenActions'
import { GoalEditorSheet } from './GoalEditorSheet'
import { PlaybackControls } from './PlaybackControls'
import { ReviewHeader } from './ReviewHeader'
import { ReviewLayout } from './ReviewLayout'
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
    const { playback } = review.selection
    const { isNarrow, isLandscape, isUnfolded } = useLayout()
    const fullScreen = useToggle()
    const statisticsSheet = useToggle()
    const finishDialog = useToggle()
    useBackAction(fullScreen.isOpen, fullScreen.close)
    const hasShortLabels = isNarrow || (isLandscape && !isUnfolded)

    function askToFinish(): void {
        playback.pause()
        finishDialog.open()
    }

    return (
        <>
            <ReviewLayout
                aspectRatio={video.widthPx / video.heightPx}
                isFullScreen={fullScreen.isOpen}
                header={<ReviewHeader review={review} />}
                video={<ReviewVideo setId={detail.set.id} video={video} playback={playback} />}
                controls={
                    <PlaybackControls
                        set={detail.set}
                        goals={detail.goals}
                        playback={playback}
                        hasVideo={fullScreen.isOpen || !(video.isMissing || playback.hasFailed)}
                        fullScreen={fullScreen}
                    />
                }
                score={<ScorePanel review={review} onOpenStatistics={statisticsSheet.open} />}
                list={<ReviewList review={review} />}
                fullScreenActions={<FullScreenActions review={review} />}
                addButton={
                    <Button
                        variant="outlined"
                        icon="plus"
                        label="Add goal"
                        isCompact
                        onPress={goalActions.startAdding}
                    />
                }
                finishButton={
                    <Button
                        label={hasShortLabels ? 'Finish' : 'Finish review'}
                        accessibilityLabel="Finish review"
                        isCompact
                        isDisabled={pendingCount > 0}
                        onPress={askToFinish}
                    />
                }
            />
            {goalActions.draft && (
                <GoalEditorSheet initialDraft={goalActions.draft} review={review} />
            )}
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
