import dayjs from 'dayjs'
import type { JSX } from 'react'
import { DatePickerModal, enGB, registerTranslation } from 'react-native-paper-dates'
import { useToggle } from '@/hooks/useToggle'
import { formatDate } from '@/utils/formatTime'
import { SelectField } from './SelectField'

const LOCALE = 'en-GB'
registerTranslation(LOCALE, enGB)

export interface DateFieldProps {
    label: string
    /** Epoch milliseconds. A change keeps its time of day. */
    value: number
    onChange: (value: number) => void
    isNested?: boolean
}

export function DateField({ label, value, onChange, isNested }: DateFieldProps): JSX.Element {
    const picker = useToggle()

    function confirmDate({ date }: { date: Date | undefined }): void {
        picker.close()
        if (!date) return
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
                <DatePickerModal
                    visible
                    mode="single"
                    locale={LOCALE}
                    label={label}
                    date={new Date(value)}
                    startWeekOnMonday
                    onConfirm={confirmDate}
                    onDismiss={picker.close}
                />
            )}
        </>
    )
}
