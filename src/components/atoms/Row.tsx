import type { JSX } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { SPACING } from '@/theme'

export interface RowProps extends ViewProps {
    gap?: keyof typeof SPACING
    /** Pushes the first and last child to the edges. */
    isSpread?: boolean
}

/** Lays out its children horizontally, centered vertically. */
export function Row({ gap = 'sm', isSpread = false, style, ...viewProps }: RowProps): JSX.Element {
    return (
        <View
            style={[styles.row, isSpread && styles.spread, { gap: SPACING[gap] }, style]}
            {...viewProps}
        />
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    spread: { justifyContent: 'space-between' },
})
