import { api } from './api'
import { runUseCase } from './runUseCase'
import { listLineupSets } from '@/services/data/profiles/listLineupSets'
import { listPlayerSets } from '@/services/data/profiles/listPlayerSets'
import { listRoster, type RosterEntry } from '@/services/data/profiles/listRoster'
import type { SetSummary } from '@/services/local/repositories/setRepository'
import type { PlayerSet } from '@/statistics/profile'

export const profilesApi = api.injectEndpoints({
    endpoints: build => ({
        listRoster: build.query<RosterEntry[], void>({
            queryFn: runUseCase(listRoster),
            providesTags: ['Player', 'Set'],
        }),
        listPlayerSets: build.query<PlayerSet[], string>({
            queryFn: runUseCase(listPlayerSets),
            providesTags: ['Set'],
        }),
        listLineupSets: build.query<SetSummary[], string>({
            queryFn: runUseCase(listLineupSets),
            providesTags: ['Set'],
        }),
    }),
})

export const { useListRosterQuery, useListPlayerSetsQuery, useListLineupSetsQuery } = profilesApi
