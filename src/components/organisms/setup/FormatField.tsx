import type { JSX } from 'react'
import { View } from 'react-native'
import { SectionLabel } from '@/components/atoms/SectionLabel'
import { ChipGroup } from '@/components/molecules/ChipGroup'
import { SET_FORMATS, type SetFormat } from '@/types'
import { FORMAT_LABELS } from '@/utils/labels'

const OPTIONS = SET_FORMATS.map(value => ({ value, label: FORMAT_LABELS[value] }))

export interface FormatFieldProps {
    value: SetFormat
    onChange: (format: SetFormat) => void
}

export function FormatField(props: FormatFieldProps): JSX.Element {
    return (
        <View>
            <SectionLabel>Format</SectionLabel>
            <ChipGroup label="Format" isSegmented options={OPTIONS} {...props} />
        </View>
    )
}
