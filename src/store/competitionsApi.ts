import { assignMatches, type MatchAssignment } from '@/services/data/competitions/assignMatches'
import { assignSets, type SetAssignment } from '@/services/data/competitions/assignSets'
import {
    createCompetition,
    type NewCompetition,
} from '@/services/data/competitions/createCompetition'
import { deleteCompetition } from '@/services/data/competitions/deleteCompetition'
import { listCompetitions } from '@/services/data/competitions/listCompetitions'
import {
    type CompetitionUpdate,
    updateCompetition,
} from '@/services/data/competitions/updateCompetition'
import type { Competition } from '@/types'
import { api } from './api'
import { runUseCase } from './runUseCase'

export const competitionsApi = api.injectEndpoints({
    endpoints: build => ({
        listCompetitions: build.query<Competition[], void>({
            queryFn: runUseCase(listCompetitions),
            providesTags: ['Competition'],
        }),
        createCompetition: build.mutation<Competition, NewCompetition>({
            queryFn: runUseCase(createCompetition),
            invalidatesTags: ['Competition'],
        }),
        updateCompetition: build.mutation<Competition, CompetitionUpdate>({
            queryFn: runUseCase(updateCompetition),
            invalidatesTags: ['Competition'],
        }),
        deleteCompetition: build.mutation<void, string>({
            queryFn: runUseCase(deleteCompetition),
            invalidatesTags: ['Competition', 'Set'],
        }),
        assignSets: build.mutation<void, SetAssignment>({
            queryFn: runUseCase(assignSets),
            invalidatesTags: ['Set'],
        }),
        assignMatches: build.mutation<void, MatchAssignment>({
            queryFn: runUseCase(assignMatches),
            invalidatesTags: ['Competition'],
        }),
    }),
})

export const {
    useListCompetitionsQuery,
    useCreateCompetitionMutation,
    useUpdateCompetitionMutation,
    useDeleteCompetitionMutation,
    useAssignSetsMutation,
    useAssignMatchesMutation,
} = competitionsApi
