import { deleteOrphanedVideo } from '@/services/data/recordings/deleteOrphanedVideo'
import { listOrphanedVideos } from '@/services/data/recordings/listOrphanedVideos'
import { createSet, type NewSet } from '@/services/data/sets/createSet'
import { deleteSet } from '@/services/data/sets/deleteSet'
import { importVideo } from '@/services/data/sets/importVideo'
import { listSets, type SetListItem } from '@/services/data/sets/listSets'
import { loadSetDetail, type SetDetail } from '@/services/data/sets/loadSetDetail'
import { type SetUpdate, updateSet } from '@/services/data/sets/updateSet'
import type { FileEntry } from '@/services/device/fileStore'
import type { GameSet, SetSetup } from '@/types'
import { api } from './api'
import { runUseCase } from './runUseCase'

export const setsApi = api.injectEndpoints({
    endpoints: build => ({
        listSets: build.query<SetListItem[], void>({
            queryFn: runUseCase(context => listSets(context)),
            structuralSharing: false,
            providesTags: ['Set', 'Competition'],
        }),
        getSet: build.query<SetDetail, string>({
            queryFn: runUseCase(loadSetDetail),
            providesTags: ['Set', 'Competition'],
        }),
        createSet: build.mutation<GameSet, NewSet>({
            queryFn: runUseCase(createSet),
            invalidatesTags: ['Set', 'Video', 'Preferences'],
        }),
        importVideo: build.mutation<GameSet | null, SetSetup>({
            queryFn: runUseCase(importVideo),
            invalidatesTags: ['Set', 'Video', 'Preferences'],
        }),
        updateSet: build.mutation<void, SetUpdate>({
            queryFn: runUseCase(updateSet),
            invalidatesTags: ['Set'],
        }),
        deleteSet: build.mutation<void, string>({
            queryFn: runUseCase(deleteSet),
            invalidatesTags: ['Set', 'Video'],
        }),
        listOrphanedVideos: build.query<FileEntry[], void>({
            queryFn: runUseCase(listOrphanedVideos),
            providesTags: ['Video'],
        }),
        deleteOrphanedVideo: build.mutation<void, string>({
            queryFn: runUseCase(deleteOrphanedVideo),
            invalidatesTags: ['Video'],
        }),
    }),
})

export const {
    useListSetsQuery,
    useGetSetQuery,
    useLazyGetSetQuery,
    useCreateSetMutation,
    useImportVideoMutation,
    useUpdateSetMutation,
    useDeleteSetMutation,
    useListOrphanedVideosQuery,
    useDeleteOrphanedVideoMutation,
} = setsApi
