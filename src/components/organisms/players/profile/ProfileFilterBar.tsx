import type { JSX } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { Row } from '@/components/atoms/Row'
import { ChipGroup, type ChipOption } from '@/components/molecules/ChipGroup'
import { describePeriod, FORMAT_FILTER_LABELS } from '@/components/organisms/players/profileText'
import { useLayout } from '@/hooks/useLayout'
import type { ProfileFilter } from '@/statistics/profile'
import { SET_FORMATS } from '@/types'
import { PickerChip } from './PickerChip'

/** From this width, one chip for each format fits beside the period. */
const MIN_INLINE_WIDTH = 390

const FORMAT_OPTIONS: ChipOption<ProfileFilter['format']>[] = [
    { value: null, label: 'All' },
    ...SET_FORMATS.map(format => ({ value: format, label: FORMAT_FILTER_LABELS[format] })),
]
const PERIOD_OPTIONS = [null, 7, 30, 90, 365].map(dayCount => ({
    value: dayCount,
    label: describePeriod(dayCount),
}))

export interface ProfileFilterBarProps {
    filter: ProfileFilter
    onChange: (filter: ProfileFilter) => void
}

export function ProfileFilterBar({ filter, onChange }: ProfileFilterBarProps): JSX.Element {
    const { width, fontScale } = useWindowDimensions()
    const { hasPanes } = useLayout()
    const formatPicker = {
        options: FORMAT_OPTIONS,
        value: filter.format,
        onChange: (format: ProfileFilter['format']) => onChange({ ...filter, format }),
    }
    const periodPicker = {
        title: 'Period',
        options: PERIOD_OPTIONS,
        value: filter.dayCount,
        onChange: (dayCount: ProfileFilter['dayCount']) => onChange({ ...filter, dayCount }),
    }

    if (hasPanes || width / fontScale < MIN_INLINE_WIDTH) {
        return (
            <Row style={styles.wrapping}>
                <PickerChip
                    {...formatPicker}
                    title="Format"
                    icon="filter-variant"
                    label={filter.format ? FORMAT_FILTER_LABELS[filter.format] : 'All formats'}
                />
                <PickerChip
                    {...periodPicker}
                    icon="calendar-range"
                    label={describePeriod(filter.dayCount)}
                />
            </Row>
        )
    }
    return (
        <Row gap="xs" isSpread style={styles.wrapping}>
            <ChipGroup {...formatPicker} label="Format" />
            <PickerChip
                {...periodPicker}
                icon={filter.dayCount === null ? 'calendar-range' : undefined}
                label={filter.dayCount === null ? '' : `${filter.dayCount} d`}
            />
        </Row>
    )
}

const styles = StyleSheet.create({
    wrapping: { flexWrap: 'wrap', rowGap: 0 },
})
