import { loadPreferences, type Preferences } from '@/services/data/preferences/loadPreferences'
import { savePreferences } from '@/services/data/preferences/savePreferences'
import { startApp } from '@/services/data/startApp'
import { api } from './api'
import { runUseCase } from './runUseCase'

export const appApi = api.injectEndpoints({
    endpoints: build => ({
        startApp: build.query<void, void>({
            queryFn: runUseCase(startApp),
            keepUnusedDataFor: Infinity,
        }),
        getPreferences: build.query<Preferences, void>({
            queryFn: runUseCase(loadPreferences),
            providesTags: ['Preferences'],
        }),
        savePreferences: build.mutation<void, Partial<Preferences>>({
            queryFn: runUseCase(savePreferences),
            invalidatesTags: ['Preferences'],
        }),
    }),
})

export const { useStartAppQuery, useGetPreferencesQuery, useSavePreferencesMutation } = appApi
