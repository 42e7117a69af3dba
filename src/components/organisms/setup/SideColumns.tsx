import type { JSX, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useLayout } from '@/hooks/useLayout'
import { SPACING } from '@/theme'
import { type Side, SIDES } from '@/types'

export interface SideColumnsProps {
    renderSide: (side: Side) => ReactNode
}

/** The left and the right team beside each other, or stacked where they do not fit. */
export function SideColumns({ renderSide }: SideColumnsProps): JSX.Element {
    const { isNarrow } = useLayout()
    return (
        <View style={[styles.columns, !isNarrow && styles.sideBySide]}>
            {SIDES.map(side => (
                <View key={side} style={!isNarrow && styles.column}>
                    {renderSide(side)}
                </View>
            ))}
        </View>
    )
}

const styles = StyleSheet.create({
    columns: { gap: SPACING.md },
    sideBySide: { flexDirection: 'row' },
    column: { flex: 1 },
})
