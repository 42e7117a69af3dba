import type { JSX } from 'react'
import { Chip } from '@/components/atoms/Chip'
import { useToggle } from '@/hooks/useToggle'
import type { ProfileFilter } from '@/statistics/profile'
import { describePeriod } from '../profileText'
import { OptionSheet } from './OptionSheet'

const PERIOD_OPTIONS = [null, 7, 30, 90, 365].map(dayCount => ({
    value: dayCount,
    label: describePeriod(dayCount),
}))

export interface PeriodButtonProps {
    dayCount: ProfileFilter['dayCount']
    onChange: (dayCount: ProfileFilter['dayCount']) => void
}

export function PeriodButton({ dayCount, onChange }: PeriodButtonProps): JSX.Element {
    const picker = useToggle()
    return (
        <>
            <Chip
                role="button"
                icon="calendar-range"
                label={dayCount === null ? '' : `${dayCount} days`}
                accessibilityLabel={`Period: ${describePeriod(dayCount)}`}
                isSelected={dayCount !== null}
                onPress={picker.open}
            />
            {picker.isOpen && (
                <OptionSheet
                    title="Period"
                    options={PERIOD_OPTIONS}
                    value={dayCount}
                    onChange={onChange}
                    onClose={picker.close}
                />
            )}
        </>
    )
}
