import type { JSX, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Row } from '@/components/atoms/Row'
import { SPACING } from '@/theme'

export interface TabHeaderProps {
    title: string
    /** Actions at the trailing edge. */
    children?: ReactNode
}

export function TabHeader({ title, children }: TabHeaderProps): JSX.Element {
    return (
        <Row gap="xs" style={styles.header}>
            <AppText role="heading" variant="display" tone="accent" style={styles.title}>
                {title}
            </AppText>
            {children}
        </Row>
    )
}

const styles = StyleSheet.create({
    header: { minHeight: 56, paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
    title: { flexGrow: 1 },
})
