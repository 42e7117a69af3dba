import { NavigationContainer } from '@react-navigation/native'
import { type JSX, type ReactNode, useMemo } from 'react'
import { PaperProvider } from 'react-native-paper'
import { Icon, type IconName } from '@/components/atoms/Icon'
import { useTheme } from '@/theme'
import { createNavigationTheme, createPaperTheme } from '@/theme/libraryThemes'
import { DoubleTapShield } from './DoubleTapShield'
import { MessageProvider } from './MessageProvider'

function renderPaperIcon(props: { name: string; size: number; color?: string }): JSX.Element {
    return <Icon name={props.name as IconName} size={props.size} color={props.color} />
}

const PAPER_SETTINGS = { icon: renderPaperIcon }

export interface ScreenProvidersProps {
    children: ReactNode
}

/** Navigation, Paper and messages. Navigation is outermost, so that dialogs can navigate. */
export function ScreenProviders({ children }: ScreenProvidersProps): JSX.Element {
    const theme = useTheme()
    const paperTheme = useMemo(() => createPaperTheme(theme), [theme])
    const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme])
    return (
        <NavigationContainer theme={navigationTheme}>
            <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
                <DoubleTapShield>
                    <MessageProvider>{children}</MessageProvider>
                </DoubleTapShield>
            </PaperProvider>
        </NavigationContainer>
    )
}
