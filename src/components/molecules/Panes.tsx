import type { JSX, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useLayout } from '@/hooks/useLayout'
import { HINGE_GUTTER, SPACING } from '@/theme'

export interface PanesProps {
    first: ReactNode
    second: ReactNode
}

/** Two groups of content: stacked, or on either side of the hinge in a wide window. */
export function Panes({ first, second }: PanesProps): JSX.Element {
    const { hasPanes } = useLayout()
    const paneStyle = [styles.stack, hasPanes && styles.pane]
    return (
        <View style={hasPanes ? styles.sideBySide : styles.stack}>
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
