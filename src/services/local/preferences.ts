import attempt from 'lodash/attempt'
import isError from 'lodash/isError'
import { z } from 'zod'
import type { KeyValueStore } from '@/services/device/keyValueStore'
import { cornersSchema, setSetupSchema } from '@/services/validation'

const THEME_PREFERENCES = ['system', 'light', 'dark'] as const
export type ThemePreference = (typeof THEME_PREFERENCES)[number]

const STORAGE_KEY = 'preferences'

/** A value that is absent, or that another release wrote in another form, reads as its default. */
const preferencesSchema = z.object({
    theme: z.enum(THEME_PREFERENCES).catch('system'),
    lastSetup: setSetupSchema.nullable().catch(null),
    lastCalibration: z
        .object({
            corners: cornersSchema,
            viewSignature: z.array(z.number()),
        })
        .nullable()
        .catch(null),
    /** Epoch milliseconds. */
    lastBackupAt: z.number().nullable().catch(null),
})
export type Preferences = z.infer<typeof preferencesSchema>

export interface PreferenceRepository {
    load(): Promise<Preferences>
    save(changes: Partial<Preferences>): Promise<void>
    clear(): Promise<void>
}

export function createPreferenceRepository(store: KeyValueStore): PreferenceRepository {
    async function load(): Promise<Preferences> {
        const stored: unknown = attempt(JSON.parse, (await store.getItem(STORAGE_KEY)) ?? '{}')
        return preferencesSchema.parse(isError(stored) ? {} : stored)
    }

    return {
        load,
        save: async changes =>
            store.setItem(STORAGE_KEY, JSON.stringify({ ...(await load()), ...changes })),
        clear: () => store.clear(),
    }
}
