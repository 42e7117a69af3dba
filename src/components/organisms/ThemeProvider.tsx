import type { JSX, ReactNode } from 'react'
import { StatusBar, useColorScheme } from 'react-native'
import { useGetPreferencesQuery } from '@/store'
import { DARK_THEME, LIGHT_THEME, ThemeContext } from '@/theme'

export interface ThemeProviderProps {
    children: ReactNode
}

/** Provides the theme chosen in Settings, or else the system's. */
export function ThemeProvider({ children }: ThemeProviderProps): JSX.Element {
    const systemScheme = useColorScheme()
    const preference = useGetPreferencesQuery().data?.theme ?? 'system'
    const isLight = (preference === 'system' ? systemScheme : preference) === 'light'
    return (
        <ThemeContext value={isLight ? LIGHT_THEME : DARK_THEME}>
            {/* For the start-up and error views. AppNavigator sets the style of its screens. */}
            <StatusBar barStyle={isLight ? 'dark-content' : 'light-content'} />
            {children}
        </ThemeContext>
    )
}
