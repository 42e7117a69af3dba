import { useNavigation, useTheme } from '@react-navigation/native'
import { useEffect } from 'react'

/** Keeps the status bar legible over a screen that is dark in both themes, while it is mounted. */
export function useLightStatusBar(): void {
    const navigation = useNavigation()
    // The navigation theme is the app's, also inside a subtree that overrides `ThemeContext`.
    const { dark: isDark } = useTheme()
    useEffect(() => {
        navigation.setOptions({ statusBarStyle: 'light' })
        return () => navigation.setOptions({ statusBarStyle: isDark ? 'light' : 'dark' })
    }, [navigation, isDark])
}
