import { useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'
import { useLayout } from '@/hooks/useLayout'
import { type Toggle, useToggle } from '@/hooks/useToggle'

/** Whether the video fills the screen. A wide video turns a folded phone to landscape meanwhile. */
export function useFullScreen(aspectRatio: number): Toggle {
    const navigation = useNavigation()
    const { isUnfolded } = useLayout()
    const fullScreen = useToggle()
    const needsLandscape = fullScreen.isOpen && aspectRatio > 1 && !isUnfolded

    useEffect(() => {
        if (!needsLandscape) return
        navigation.setOptions({ orientation: 'landscape' })
        return () => navigation.setOptions({ orientation: 'default' })
    }, [navigation, needsLandscape])

    return fullScreen
}
