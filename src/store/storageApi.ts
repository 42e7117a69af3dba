import type { Library, LibraryCounts } from '@/services/data/backup/library'
import { type BackupPreview, pickBackup } from '@/services/data/backup/pickBackup'
import { restoreBackup } from '@/services/data/backup/restoreBackup'
import { shareBackup } from '@/services/data/backup/shareBackup'
import { shareCsv } from '@/services/data/export/shareCsv'
import { deleteAllData } from '@/services/data/storage/deleteAllData'
import { loadStorageSummary, type StorageSummary } from '@/services/data/storage/loadStorageSummary'
import type { ShareResult } from '@/services/device/sharing'
import { api, TAG_TYPES } from './api'
import { runUseCase } from './runUseCase'

export const storageApi = api.injectEndpoints({
    endpoints: build => ({
        getStorageSummary: build.query<StorageSummary, void>({
            queryFn: runUseCase(loadStorageSummary),
            providesTags: ['Set', 'Video', 'Player', 'Competition'],
            keepUnusedDataFor: 0,
        }),
        shareBackup: build.mutation<ShareResult, void>({
            queryFn: runUseCase(shareBackup),
            invalidatesTags: ['Preferences'],
        }),
        pickBackup: build.mutation<BackupPreview | null, void>({
            queryFn: runUseCase(pickBackup),
        }),
        restoreBackup: build.mutation<LibraryCounts, Library>({
            queryFn: runUseCase(restoreBackup),
            invalidatesTags: ['Set', 'Player', 'Competition'],
        }),
        shareCsv: build.mutation<ShareResult, void>({
            queryFn: runUseCase(shareCsv),
        }),
        deleteAllData: build.mutation<void, void>({
            queryFn: runUseCase(deleteAllData),
            invalidatesTags: TAG_TYPES,
        }),
    }),
})

export const {
    useGetStorageSummaryQuery,
    useShareBackupMutation,
    usePickBackupMutation,
    useRestoreBackupMutation,
    useShareCsvMutation,
    useDeleteAllDataMutation,
} = storageApi
