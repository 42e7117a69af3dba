import { listLineupSets } from '@/services/data/profiles/listLineupSets'
import { listPlayerSets } from '@/services/data/profiles/listPlayerSets'
import { listRoster, type RosterEntry } from '@/services/data/profiles/listRoster'
import { loadPlayer } from '@/services/data/profiles/loadPlayer'
import type { SetSummary } from '@/services/local/repositories/setRepository'
import type { PlayerSet } from '@/statistics/profile'
import type { Player } from '@/types'
import { api } from './api'
import { runUseCase } from './runUseCase'

export const profilesApi = api.injectEndpoints({
    endpoints: build => ({
        listRoster: build.query<RosterEntry[], void>({
            queryFn: runUseCase(listRoster),
            providesTags: ['Player', 'Set'],
        }),
        getPlayer: build.query<Player, string>({
            queryFn: runUseCase(loadPlayer),
            providesTags: ['Player'],
        }),
        listPlayerSets: build.query<PlayerSet[], string>({
            queryFn: runUseCase(listPlayerSets),
            structuralSharing: false,
            providesTags: ['Set'],
        }),
        listLineupSets: build.query<SetSummary[], string>({
            queryFn: runUseCase(listLineupSets),
            providesTags: ['Set'],
        }),
    }),
})

export const {
    useListRosterQuery,
    useGetPlayerQuery,
    useListPlayerSetsQuery,
    useListLineupSetsQuery,
} = profilesApi
