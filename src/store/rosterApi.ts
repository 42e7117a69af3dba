import { createPlayer } from '@/services/data/players/createPlayer'
import { deletePlayer } from '@/services/data/players/deletePlayer'
import { listPlayers } from '@/services/data/players/listPlayers'
import { renamePlayer } from '@/services/data/players/renamePlayer'
import type { Player } from '@/types'
import { api } from './api'
import { runUseCase } from './runUseCase'

export const rosterApi = api.injectEndpoints({
    endpoints: build => ({
        listPlayers: build.query<Player[], void>({
            queryFn: runUseCase(listPlayers),
            providesTags: ['Player'],
        }),
        createPlayer: build.mutation<Player, Pick<Player, 'name'>>({
            queryFn: runUseCase(createPlayer),
            invalidatesTags: ['Player'],
        }),
        renamePlayer: build.mutation<Player, Pick<Player, 'id' | 'name'>>({
            queryFn: runUseCase(renamePlayer),
            invalidatesTags: ['Player'],
        }),
        deletePlayer: build.mutation<void, string>({
            queryFn: runUseCase(deletePlayer),
            invalidatesTags: ['Player'],
        }),
    }),
})

export const {
    useListPlayersQuery,
    useCreatePlayerMutation,
    useRenamePlayerMutation,
    useDeletePlayerMutation,
} = rosterApi
