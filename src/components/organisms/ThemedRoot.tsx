import { NavigationContainer } from '@react-navigation/native'
import { useMemo, type JSX, type ReactNode } from 'react'
import { StatusBar } from 'react-native'
import { PaperProvider } from 'react-native-paper'
import { Icon, type IconName } from '@/components/atoms/Icon'
import { ThemeContext, type Theme } from '@/theme'
import { createNavigationTheme, createPaperTheme } from '@/theme/libraryThemes'
import { MessageProvider } from './MessageProvider'

function renderPaperIcon(props: { name: string; size: number; color?: string }): JSX.Element {
    return <Icon name={props.name as IconName} size={props.size} color={props.color} />
}

const PAPER_SETTINGS = { icon: renderPaperIcon }

export interface ThemedRootProps {
    theme: Theme
    children: ReactNode
}

/** Applies one theme to the app's own components, Paper, navigation and the status bar. */
export function ThemedRoot({ theme, children }: ThemedRootProps): JSX.Element {
    const paperTheme = useMemo(() => createPaperTheme(theme), [theme])
    const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme])
    return (
        <ThemeContext value={theme}>
            <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
            {/* Outside PaperProvider, so that the content of its portals can navigate. */}
            <NavigationContainer theme={navigationTheme}>
                <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
                    <MessageProvider>{children}</MessageProvider>
                </PaperProvider>
            </NavigationContainer>
        </ThemeContext>
    )
}
