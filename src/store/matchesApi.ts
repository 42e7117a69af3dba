import {
    type CompetitionResults,
    listCompetitionResults,
    type TournamentEntry,
} from '@/services/data/competitions/listCompetitionResults'
import { loadMatch, type MatchDetail } from '@/services/data/competitions/loadMatch'
import { loadTournament } from '@/services/data/competitions/loadTournament'
import { api } from './api'
import { runUseCase } from './runUseCase'

export const matchesApi = api.injectEndpoints({
    endpoints: build => ({
        listCompetitionResults: build.query<CompetitionResults, void>({
            queryFn: runUseCase(listCompetitionResults),
            structuralSharing: false,
            providesTags: ['Competition', 'Set'],
        }),
        getMatch: build.query<MatchDetail, string>({
            queryFn: runUseCase(loadMatch),
            providesTags: ['Competition', 'Set', 'Decision'],
        }),
        getTournament: build.query<TournamentEntry, string>({
            queryFn: runUseCase(loadTournament),
            providesTags: ['Competition', 'Set'],
        }),
    }),
})

export const { useListCompetitionResultsQuery, useGetMatchQuery, useGetTournamentQuery } =
    matchesApi
