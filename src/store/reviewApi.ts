import type { Track } from '@/analysis'
import { deleteGoal, type GoalReference } from '@/services/data/review/deleteGoal'
import { finishReview } from '@/services/data/review/finishReview'
import { type GoalUpdate, type ReviewState, saveGoal } from '@/services/data/review/saveGoal'
import { type SplitRequest, type SplitResult, splitSet } from '@/services/data/review/splitSet'
import { startManualReview } from '@/services/data/review/startManualReview'
import { loadTrack } from '@/services/data/sets/loadTrack'
import { api } from './api'
import { runUseCase } from './runUseCase'
import { applyReviewState, reloadSet } from './setCache'

export const reviewApi = api.injectEndpoints({
    endpoints: build => ({
        getTrack: build.query<Track | null, string>({
            queryFn: runUseCase(loadTrack),
            providesTags: ['Track'],
            keepUnusedDataFor: 0,
        }),
        saveGoal: build.mutation<ReviewState, GoalUpdate>({
            queryFn: runUseCase(saveGoal, (state, _, queryApi) =>
                applyReviewState(state, queryApi),
            ),
            invalidatesTags: ['Decision'],
        }),
        deleteGoal: build.mutation<ReviewState, GoalReference>({
            queryFn: runUseCase(deleteGoal, (state, _, queryApi) =>
                applyReviewState(state, queryApi),
            ),
            invalidatesTags: ['Decision'],
        }),
        startManualReview: build.mutation<void, string>({
            queryFn: runUseCase(startManualReview, (_, setId, queryApi) =>
                reloadSet(setId, queryApi),
            ),
            invalidatesTags: ['Set', 'Track'],
        }),
        splitSet: build.mutation<SplitResult, SplitRequest>({
            queryFn: runUseCase(splitSet, (_, { setId }, queryApi) => reloadSet(setId, queryApi)),
            invalidatesTags: ['Set', 'Competition', 'Track'],
        }),
        finishReview: build.mutation<void, string>({
            queryFn: runUseCase(finishReview, (_, setId, queryApi) => reloadSet(setId, queryApi)),
            invalidatesTags: ['Set', 'Track', 'Video'],
        }),
    }),
})

export const {
    useGetTrackQuery,
    useSaveGoalMutation,
    useDeleteGoalMutation,
    useStartManualReviewMutation,
    useSplitSetMutation,
    useFinishReviewMutation,
} = reviewApi
