import type { JSX, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { HINGE_GUTTER } from '@/theme'

export interface PaneRowProps {
    /** The content of the left and the right pane. */
    panes: readonly ReactNode[]
}

/** Two equally wide and equally tall cells, on either side of the hinge. */
export function PaneRow({ panes }: PaneRowProps): JSX.Element {
    return (
        <View style={styles.row}>
            {panes.map((pane, index) => (
                <View key={index} style={styles.pane}>
                    {pane}
                </View>
            ))}
        </View>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: HINGE_GUTTER },
    pane: { flex: 1 },
})
