import { Children, type JSX, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useLayout } from '@/hooks/useLayout'
import { HINGE_GUTTER, SPACING } from '@/theme'

export interface BottomBarProps {
    /** The bar is itself inside one pane. */
    isInPane?: boolean
    children: ReactNode
}

/** One or two buttons of equal width. In a wide window, each stays in its pane. */
export function BottomBar({ isInPane = false, children }: BottomBarProps): JSX.Element {
    const spansPanes = useLayout().hasPanes && !isInPane
    const buttons = Children.toArray(children)
    return (
        <View style={[styles.bar, spansPanes && styles.panes]}>
            {spansPanes && buttons.length === 1 && <View style={styles.cell} />}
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
    panes: { gap: HINGE_GUTTER },
    cell: { flex: 1 },
})
