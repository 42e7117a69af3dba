import type { JSX } from 'react'
import type { ChipOption } from '@/components/molecules/ChipGroup'
import { ListRow } from '@/components/molecules/ListRow'
import { Sheet } from '@/components/molecules/Sheet'

export interface OptionSheetProps<Value> {
    title: string
    options: readonly (ChipOption<Value> & { subtitle?: string })[]
    value: Value
    onChange: (value: Value) => void
    onClose: () => void
}

/** Picks one of a few values, and closes. */
export function OptionSheet<Value>(props: OptionSheetProps<Value>): JSX.Element {
    const { title, options, value, onChange, onClose } = props

    function selectValue(newValue: Value): void {
        onClose()
        onChange(newValue)
    }

    return (
        <Sheet title={title} onDismiss={onClose}>
            {options.map(option => (
                <ListRow
                    key={option.label}
                    title={option.label}
                    subtitle={option.subtitle}
                    isSelected={option.value === value}
                    onPress={() => selectValue(option.value)}
                />
            ))}
        </Sheet>
    )
}
