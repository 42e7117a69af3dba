import type { JSX } from 'react'
import { Chip } from '@/components/atoms/Chip'
import type { IconName } from '@/components/atoms/Icon'
import { useToggle } from '@/hooks/useToggle'
import { OptionSheet, type OptionSheetProps } from './OptionSheet'

export interface PickerChipProps<Value> extends Omit<OptionSheetProps<Value>, 'onClose'> {
    label: string
    icon?: IconName
}

/** A filter that opens its options in a sheet. The value `null` filters nothing. */
export function PickerChip<Value>({ label, icon, ...picker }: PickerChipProps<Value>): JSX.Element {
    const sheet = useToggle()
    const selectedOption = picker.options.find(({ value }) => value === picker.value)
    return (
        <>
            <Chip
                role="button"
                icon={icon}
                label={label}
                accessibilityLabel={`${picker.title}: ${selectedOption?.label}`}
                isSelected={picker.value !== null}
                onPress={sheet.open}
            />
            {sheet.isOpen && <OptionSheet {...picker} onClose={sheet.close} />}
        </>
    )
}
