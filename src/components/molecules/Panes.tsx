import type { JSX, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useLayout } from '@/hooks/useLayout'
import { HINGE_GUTTER, SPACING } from '@/theme'

export interface PanesProps {
    first: ReactNode
    second: ReactNode
}

/** Two groups of content: stacked when folded, on either side of the hinge when unfolded. */
export function Panes({ first, second }: PanesProps): JSX.Element {
    const { isUnfolded } = useLayout()
    const paneStyle = [styles.stack, isUnfolded && styles.pane]
    return (
        <View style={isUnfolded ? styles.sideBySide : styles.stack}>
            <View style={paneStyle}>{first}</View>
            <View style={paneStyle}>{second}</View>
        </View>
    )
}

const styles = StyleSheet.create({
    stack: { gap: SPACING.md },
    sideBySide: { flexDirection: 'row', gap: HINGE_GUTTER },
    pane: { flex: 1 },
})
