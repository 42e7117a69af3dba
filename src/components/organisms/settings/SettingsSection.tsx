import type { JSX, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Card } from '@/components/atoms/Card'
import { SectionLabel } from '@/components/atoms/SectionLabel'
import { SPACING } from '@/theme'

export interface SettingsSectionProps {
    title: string
    /** The children are list rows, which bring their own vertical padding. */
    isList?: boolean
    children: ReactNode
}

export function SettingsSection({ title, isList, children }: SettingsSectionProps): JSX.Element {
    return (
        <View style={styles.section}>
            <SectionLabel>{title}</SectionLabel>
            <Card style={isList && styles.list}>{children}</Card>
        </View>
    )
}

const styles = StyleSheet.create({
    section: { gap: SPACING.sm, marginBottom: SPACING.xs },
    list: { gap: 0, paddingVertical: SPACING.xs },
})
