import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { Chip } from '@/components/atoms/Chip'
import { SPACING } from '@/theme'

export interface ChipOption<Value> {
    value: Value
    label: string
}

export interface ChipGroupProps<Value> {
    /** Read by the screen reader. */
    label: string
    options: readonly ChipOption<Value>[]
    value: Value
    onChange: (value: Value) => void
    /** The chips share the width equally, as a segmented control. */
    isSegmented?: boolean
}

export function ChipGroup<Value>({
    label,
    options,
    value,
    onChange,
    isSegmented = false,
}: ChipGroupProps<Value>): JSX.Element {
    return (
        <View role="radiogroup" aria-label={label} style={styles.group}>
            {options.map(option => (
                <Chip
                    key={String(option.value)}
                    label={option.label}
                    isSelected={option.value === value}
                    onPress={() => onChange(option.value)}
                    style={isSegmented && styles.segment}
                />
            ))}
        </View>
    )
}

const styles = StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
    segment: { flex: 1 },
})
