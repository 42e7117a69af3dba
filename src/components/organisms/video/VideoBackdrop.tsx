import { useIsFocused } from '@react-navigation/native'
import type { JSX } from 'react'
import { StatusBar, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { VIDEO_BACKGROUND } from './videoStyles'

/** Darkens a `Screen` to the display's edges, in both themes, behind a full-screen video. */
export function VideoBackdrop(): JSX.Element {
    const isFocused = useIsFocused()
    const { top, right, bottom, left } = useSafeAreaInsets()
    return (
        <View style={[styles.backdrop, { top: -top, right: -right, bottom: -bottom, left: -left }]}>
            {isFocused && <StatusBar barStyle="light-content" />}
        </View>
    )
}

const styles = StyleSheet.create({
    backdrop: { position: 'absolute', backgroundColor: VIDEO_BACKGROUND },
})
