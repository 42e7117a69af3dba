import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { type Palette, RADIUS, useTheme } from '@/theme'

export interface ShareBarProps {
    parts: readonly { amount: number; tone: keyof Palette }[]
    height: number
}

/** A decorative bar that is divided in proportion to the amounts. */
export function ShareBar({ parts, height }: ShareBarProps): JSX.Element {
    const { colors } = useTheme()
    return (
        <View aria-hidden style={[styles.bar, { height }]}>
            {parts
                .filter(({ amount }) => amount > 0)
                .map(({ amount, tone }, index) => (
                    <View key={index} style={{ flex: amount, backgroundColor: colors[tone] }} />
                ))}
        </View>
    )
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', gap: 2, overflow: 'hidden', borderRadius: RADIUS.pill },
})
