import type { JSX } from 'react'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Icon } from '@/components/atoms/Icon'
import { Row } from '@/components/atoms/Row'

export interface MapLegendProps {
    successLabel: string
    failureLabel: string
    /** Says what the marks leave out or stand for. */
    note?: string
}

export function MapLegend({ successLabel, failureLabel, note }: MapLegendProps): JSX.Element {
    return (
        <Row aria-hidden gap="xs" style={styles.legend}>
            <Icon name="circle" size={11} tone="success" />
            <AppText variant="caption" tone="muted" style={styles.label}>
                {successLabel}
            </AppText>
            <Icon name="close-thick" size={13} tone="text" />
            <AppText variant="caption" tone="muted" style={styles.label}>
                {failureLabel}
            </AppText>
            {note !== undefined && (
                <AppText variant="caption" tone="muted" align="right" style={styles.note}>
                    {note}
                </AppText>
            )}
        </Row>
    )
}

const styles = StyleSheet.create({
    legend: { flexWrap: 'wrap' },
    label: { marginRight: 8 },
    note: { flexGrow: 1 },
})
