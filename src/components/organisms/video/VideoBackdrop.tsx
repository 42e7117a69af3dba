import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useLightStatusBar } from '@/hooks/useLightStatusBar'
import { VIDEO_BACKGROUND } from './videoStyles'

/** Darkens a `Screen` to the display's edges, in both themes, behind a full-screen video. */
export function VideoBackdrop(): JSX.Element {
    useLightStatusBar()
    const { top, right, bottom, left } = useSafeAreaInsets()
    return (
        <View
            style={[styles.backdrop, { top: -top, right: -right, bottom: -bottom, left: -left }]}
        />
    )
}

const styles = StyleSheet.create({
    backdrop: { position: 'absolute', backgroundColor: VIDEO_BACKGROUND },
})
