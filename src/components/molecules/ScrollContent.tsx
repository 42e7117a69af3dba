import type { JSX, ReactNode } from 'react'
import { ScrollView, StyleSheet, type ViewProps } from 'react-native'
import { MAX_COLUMN_WIDTH, SPACING } from '@/theme'

export interface ScrollContentProps {
    children: ReactNode
    /** Uses the whole window width instead of one centered column. */
    isFullWidth?: boolean
    contentStyle?: ViewProps['style']
}

/** A screen's scrolling body, with its margins and 12 dp between children. */
export function ScrollContent({
    children,
    isFullWidth = false,
    contentStyle,
}: ScrollContentProps): JSX.Element {
    return (
        <ScrollView
            automaticallyAdjustKeyboardInsets
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, !isFullWidth && styles.column, contentStyle]}
        >
            {children}
        </ScrollView>
    )
}

const styles = StyleSheet.create({
    content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.sm },
    column: { width: '100%', maxWidth: MAX_COLUMN_WIDTH, alignSelf: 'center' },
})
