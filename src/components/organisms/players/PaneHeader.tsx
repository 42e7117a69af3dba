import type { JSX, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useLayout } from '@/hooks/useLayout'
import { HINGE_GUTTER, SPACING } from '@/theme'

export interface PaneHeaderProps {
    title: ReactNode
    /** Controls, such as a search field or filters. */
    children: ReactNode
}

/** A screen's title with its controls: under it, or over the second pane. */
export function PaneHeader({ title, children }: PaneHeaderProps): JSX.Element {
    const { hasPanes } = useLayout()
    return (
        <View style={hasPanes && styles.row}>
            <View style={hasPanes && styles.leftPane}>{title}</View>
            <View style={[styles.controls, hasPanes && styles.rightPane]}>{children}</View>
        </View>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    leftPane: { width: '50%', paddingRight: SPACING.md },
    rightPane: { width: '50%', paddingLeft: HINGE_GUTTER / 2 },
    controls: { paddingHorizontal: SPACING.lg },
})
