import type { JSX, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { FLOATING_BUTTON_CLEARANCE } from '@/components/atoms/FloatingButton'
import { ScrollContent } from '@/components/molecules/ScrollContent'
import { SPACING } from '@/theme'

export interface ReportPageProps {
    /** Lets the content scroll clear of it. */
    hasFloatingButton?: boolean
    children: ReactNode
}

/** The scrolling body of a tab. */
export function ReportPage({ hasFloatingButton, children }: ReportPageProps): JSX.Element {
    return (
        <ScrollContent
            isFullWidth
            contentStyle={[styles.content, hasFloatingButton && styles.clearance]}
        >
            {children}
        </ScrollContent>
    )
}

const styles = StyleSheet.create({
    content: { paddingTop: SPACING.md },
    clearance: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
})
