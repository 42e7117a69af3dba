import { type AnalysisOutcome, analyzeSet } from '@/services/data/analysis/analyzeSet'
import { cancelAnalysis } from '@/services/data/analysis/cancelAnalysis'
import { type FrameRequest, loadFrame } from '@/services/data/calibration/loadFrame'
import {
    type CalibrationUpdate,
    saveCalibration,
} from '@/services/data/calibration/saveCalibration'
import {
    type CalibrationSuggestion,
    suggestCalibration,
} from '@/services/data/calibration/suggestCalibration'
import { api } from './api'
import { runUseCase } from './runUseCase'
import { reloadSet } from './setCache'

export const analysisApi = api.injectEndpoints({
    endpoints: build => ({
        getFrame: build.query<string, FrameRequest>({
            queryFn: runUseCase(loadFrame),
            // The image file does not outlive the next clean-up.
            keepUnusedDataFor: 0,
        }),
        getCalibrationSuggestion: build.query<CalibrationSuggestion, FrameRequest>({
            queryFn: runUseCase(suggestCalibration),
            keepUnusedDataFor: 0,
        }),
        saveCalibration: build.mutation<void, CalibrationUpdate>({
            queryFn: runUseCase(saveCalibration, (_, { setId }, queryApi) =>
                reloadSet(setId, queryApi),
            ),
            invalidatesTags: ['Set'],
        }),
        analyzeSet: build.mutation<AnalysisOutcome, string>({
            queryFn: runUseCase(analyzeSet, (_, setId, queryApi) => reloadSet(setId, queryApi)),
            invalidatesTags: ['Set', 'Track'],
        }),
        cancelAnalysis: build.mutation<void, string>({
            queryFn: runUseCase(cancelAnalysis),
        }),
    }),
})

export const {
    useGetFrameQuery,
    useGetCalibrationSuggestionQuery,
    useSaveCalibrationMutation,
    useAnalyzeSetMutation,
    useCancelAnalysisMutation,
} = analysisApi
