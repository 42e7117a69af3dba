import { useMemo } from 'react'
import type { SetVideo } from '@/services/data/recordings/loadSetVideo'
import type { SetDetail } from '@/services/data/sets/loadSetDetail'
import { deriveSetStatistics, type SetStatistics } from '@/statistics'
import { listReviewItems, type ReviewItem } from './reviewItems'
import { type GoalActions, useGoalActions } from './useGoalActions'
import { type LineupActions, useLineupActions } from './useLineupActions'
import { type ReviewSelection, useReviewSelection } from './useReviewSelection'
import { type Split, useSplit } from './useSplit'
import { type UndoHistory, useUndoHistory } from './useUndoHistory'

export interface Review {
    detail: SetDetail
    video: SetVideo
    /** Provisional: pending goals count. */
    statistics: SetStatistics
    pendingCount: number
    items: ReviewItem[]
    history: UndoHistory
    selection: ReviewSelection
    goalActions: GoalActions
    lineupActions: LineupActions
    split: Split
}

/** All state of the Goal review screen. It lives above the layout, so a rotation keeps it. */
export function useReview(detail: SetDetail, video: SetVideo): Review {
    const history = useUndoHistory()
    const selection = useReviewSelection(detail, video.fps, history)
    const { playback, dismissedKeys } = selection
    const statistics = useMemo(
        () => deriveSetStatistics(detail, { includePending: true }),
        [detail],
    )
    const items = useMemo(
        () => listReviewItems(detail, statistics, dismissedKeys),
        [detail, statistics, dismissedKeys],
    )
    return {
        detail,
        video,
        statistics,
        pendingCount: detail.goals.filter(goal => goal.state === 'pending').length,
        items,
        history,
        selection,
        goalActions: useGoalActions(detail, selection, history),
        lineupActions: useLineupActions(detail.set, selection),
        split: useSplit(detail.set, playback),
    }
}
