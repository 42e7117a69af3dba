import type { JSX } from 'react'
import { View } from 'react-native'
import { SectionLabel } from '@/components/atoms/SectionLabel'
import { ChipGroup, type ChipOption } from '@/components/molecules/ChipGroup'
import { useAction } from '@/hooks/useAction'
import type { ThemePreference } from '@/services/data/preferences/loadPreferences'
import { useGetPreferencesQuery, useSavePreferencesMutation } from '@/store'

const THEME_OPTIONS: ChipOption<ThemePreference>[] = [
    { value: 'system', label: 'System' },
    { value: 'light', label: 'Light' },
    { value: 'dark', label: 'Dark' },
]

export function ThemeSection(): JSX.Element {
    const preferences = useGetPreferencesQuery().data
    const [savePreferences] = useSavePreferencesMutation()
    const saveTheme = useAction((theme: ThemePreference) => savePreferences({ theme }).unwrap())
    return (
        <View>
            <SectionLabel>Theme</SectionLabel>
            <ChipGroup
                label="Theme"
                options={THEME_OPTIONS}
                value={preferences?.theme ?? 'system'}
                onChange={saveTheme.run}
                isSegmented
            />
        </View>
    )
}
