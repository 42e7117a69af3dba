import type { JSX } from 'react'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Icon } from '@/components/atoms/Icon'
import { Row } from '@/components/atoms/Row'
import { MAX_DRAWN_MARK_COUNT } from '@/components/charts/BallPaths'
import { formatInteger } from '@/utils/formatNumber'

export interface MapLegendProps {
    successLabel: string
    failureLabel: string
    markCount: number
}

export function MapLegend({ successLabel, failureLabel, markCount }: MapLegendProps): JSX.Element {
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
            {markCount > MAX_DRAWN_MARK_COUNT && (
                <AppText variant="caption" tone="muted" align="right" style={styles.note}>
                    Last {MAX_DRAWN_MARK_COUNT} of {formatInteger(markCount)}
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
