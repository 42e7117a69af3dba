import type { JSX, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { createStyleHook } from '@/theme'

export interface ScreenProps {
    children: ReactNode
    /** The tab bar already keeps a tab's content clear of the bottom inset. */
    isTab?: boolean
}

/** A screen's background and safe area. */
export function Screen({ children, isTab = false }: ScreenProps): JSX.Element {
    const styles = useStyles()
    const insets = useSafeAreaInsets()
    const padding = {
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: isTab ? 0 : insets.bottom,
    }
    return (
        <View style={[styles.screen, padding]}>
            <View style={styles.screen}>{children}</View>
        </View>
    )
}

const useStyles = createStyleHook(({ colors }) =>
    StyleSheet.create({
        screen: { flex: 1, backgroundColor: colors.background },
    }),
)
