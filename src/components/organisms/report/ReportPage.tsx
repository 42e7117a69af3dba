import type { JSX, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { ScrollContent } from '@/components/molecules/ScrollContent'
import { SPACING } from '@/theme'

export interface ReportPageProps {
    children: ReactNode
}

/** The scrolling body of a tab. */
export function ReportPage({ children }: ReportPageProps): JSX.Element {
    return (
        <ScrollContent isFullWidth contentStyle={styles.content}>
            {children}
        </ScrollContent>
    )
}

const styles = StyleSheet.create({
    content: { paddingTop: SPACING.md },
})
