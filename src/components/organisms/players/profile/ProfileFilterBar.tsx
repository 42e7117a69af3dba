import type { JSX } from 'react'
import { ScrollView } from 'react-native'
import { Row } from '@/components/atoms/Row'
import { ChipGroup, type ChipOption } from '@/components/molecules/ChipGroup'
import type { ProfileFilter } from '@/statistics/profile'
import { SET_FORMATS } from '@/types'
import { FORMAT_FILTER_LABELS } from '../profileText'
import { PeriodButton } from './PeriodButton'

const FORMAT_OPTIONS: ChipOption<ProfileFilter['format']>[] = [
    { value: null, label: 'All' },
    ...SET_FORMATS.map(format => ({ value: format, label: FORMAT_FILTER_LABELS[format] })),
]

export interface ProfileFilterBarProps {
    filter: ProfileFilter
    onChange: (filter: ProfileFilter) => void
}

export function ProfileFilterBar({ filter, onChange }: ProfileFilterBarProps): JSX.Element {
    return (
        <Row gap="xs">
            <ScrollView horizontal showsHorizontalScrollIndicator={false}>
                <ChipGroup
                    label="Format"
                    options={FORMAT_OPTIONS}
                    value={filter.format}
                    onChange={format => onChange({ ...filter, format })}
                />
            </ScrollView>
            <PeriodButton
                dayCount={filter.dayCount}
                onChange={dayCount => onChange({ ...filter, dayCount })}
            />
        </Row>
    )
}
