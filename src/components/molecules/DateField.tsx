import dayjs from 'dayjs'
import type { JSX } from 'react'
import { useToggle } from '@/hooks/useToggle'
import { formatDate } from '@/utils/formatTime'
import { DateSheet } from './DateSheet'
import { SelectField } from './SelectField'

export interface DateFieldProps {
    label: string
    /** Epoch milliseconds. A change keeps its time of day. */
    value: number
    onChange: (value: number) => void
    isNested?: boolean
}

export function DateField({ label, value, onChange, isNested }: DateFieldProps): JSX.Element {
    const picker = useToggle()

    function selectDate(date: Date): void {
        picker.close()
        const dayCount = dayjs(date).startOf('day').diff(dayjs(value).startOf('day'), 'day')
        onChange(dayjs(value).add(dayCount, 'day').valueOf())
    }

    return (
        <>
            <SelectField
                label={label}
                value={formatDate(value)}
                icon="calendar-outline"
                isNested={isNested}
                onPress={picker.open}
            />
            {picker.isOpen && (
                <DateSheet
                    title={label}
                    date={new Date(value)}
                    onSelect={selectDate}
                    onDismiss={picker.close}
                />
            )}
        </>
    )
}
