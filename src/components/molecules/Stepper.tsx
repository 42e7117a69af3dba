import type { JSX } from 'react'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { IconButton } from '@/components/atoms/IconButton'
import { Row } from '@/components/atoms/Row'

export interface StepperProps {
    label: string
    value: number
    min: number
    max: number
    onChange: (value: number) => void
}

export function Stepper({ label, value, min, max, onChange }: StepperProps): JSX.Element {
    return (
        <Row gap="xs">
            <AppText variant="bodyStrong" style={styles.label}>
                {label}
            </AppText>
            <IconButton
                icon="minus"
                tone="accent"
                label={`${label}: decrease`}
                isDisabled={value <= min}
                onPress={() => onChange(value - 1)}
            />
            <AppText aria-live="polite" variant="figureSmall" align="center" style={styles.value}>
                {value}
            </AppText>
            <IconButton
                icon="plus"
                tone="accent"
                label={`${label}: increase`}
                isDisabled={value >= max}
                onPress={() => onChange(value + 1)}
            />
        </Row>
    )
}

const styles = StyleSheet.create({
    label: { flex: 1 },
    value: { minWidth: 24 },
})
