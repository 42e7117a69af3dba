import type { JSX, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useLayout } from '@/hooks/useLayout'
import { HINGE_GUTTER, SPACING } from '@/theme'

export interface PaneRowProps {
    /** The content of the left and the right pane. */
    panes: readonly ReactNode[]
}

/** Two equally wide and equally tall cells, with the hinge between them when unfolded. */
export function PaneRow({ panes }: PaneRowProps): JSX.Element {
    const { isUnfolded } = useLayout()
    return (
        <View style={[styles.row, isUnfolded && styles.hinged]}>
            {panes.map((pane, index) => (
                <View key={index} style={styles.pane}>
                    {pane}
                </View>
            ))}
        </View>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: SPACING.lg },
    hinged: { gap: HINGE_GUTTER },
    pane: { flex: 1 },
})
