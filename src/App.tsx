import { type JSX, useState } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { Provider as StoreProvider } from 'react-redux'
import { RenderErrorBoundary } from '@/components/organisms/RenderErrorBoundary'
import { ScreenProviders } from '@/components/organisms/ScreenProviders'
import { StartGate } from '@/components/organisms/StartGate'
import { ThemeProvider } from '@/components/organisms/ThemeProvider'
import { ServicesContext } from '@/hooks/useServices'
import { AppNavigator } from '@/navigation/AppNavigator'
import { createAppContext } from '@/services/data/appContext'
import type { Services } from '@/services/services'
import { createStore } from '@/store'

export interface AppProps {
    services: Services
}

/** The entry point supplies the services and the safe area contexts. */
export function App({ services }: AppProps): JSX.Element {
    const [store] = useState(() => createStore(createAppContext(services)))
    return (
        <GestureHandlerRootView>
            <ServicesContext value={services}>
                <StoreProvider store={store}>
                    <ThemeProvider>
                        <RenderErrorBoundary>
                            <StartGate>
                                <ScreenProviders>
                                    <AppNavigator />
                                </ScreenProviders>
                            </StartGate>
                        </RenderErrorBoundary>
                    </ThemeProvider>
                </StoreProvider>
            </ServicesContext>
        </GestureHandlerRootView>
    )
}
