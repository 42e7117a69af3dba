import { Children, type JSX, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useLayout } from '@/hooks/useLayout'
import { HINGE_GUTTER, SPACING } from '@/theme'

export interface BottomBarProps {
    children: ReactNode
}

/** One or two buttons of equal width. Unfolded, each stays on its side of the hinge. */
export function BottomBar({ children }: BottomBarProps): JSX.Element {
    const { isUnfolded } = useLayout()
    const buttons = Children.toArray(children)
    return (
        <View style={[styles.bar, isUnfolded && styles.unfolded]}>
            {isUnfolded && buttons.length === 1 && <View style={styles.cell} />}
            {buttons.map((button, index) => (
                <View key={index} style={styles.cell}>
                    {button}
                </View>
            ))}
        </View>
    )
}

const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.md,
    },
    unfolded: { gap: HINGE_GUTTER },
    cell: { flex: 1 },
})
