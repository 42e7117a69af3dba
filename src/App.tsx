import type { JSX } from 'react'
import { useColorScheme } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { ThemedRoot } from '@/components/organisms/ThemedRoot'
import { ServicesContext } from '@/hooks/useServices'
import { AppNavigator } from '@/navigation/AppNavigator'
import type { Services } from '@/services/services'
import { DARK_THEME, LIGHT_THEME } from '@/theme'

export interface AppProps {
    services: Services
}

/** The entry point supplies the services and the safe area contexts. */
export function App({ services }: AppProps): JSX.Element {
    const theme = useColorScheme() === 'light' ? LIGHT_THEME : DARK_THEME
    return (
        <GestureHandlerRootView>
            <ServicesContext value={services}>
                <ThemedRoot theme={theme}>
                    <AppNavigator />
                </ThemedRoot>
            </ServicesContext>
        </GestureHandlerRootView>
    )
}
