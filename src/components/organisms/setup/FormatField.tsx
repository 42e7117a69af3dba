import type { JSX } from 'react'
import { View } from 'react-native'
import { SectionLabel } from '@/components/atoms/SectionLabel'
import { ChipGroup } from '@/components/molecules/ChipGroup'
import { SET_FORMATS } from '@/types'
import { FORMAT_LABELS } from '@/utils/labels'
import { changeFormat } from '@/utils/setupEditing'
import type { SetupFieldProps } from './setupFieldProps'

const OPTIONS = SET_FORMATS.map(value => ({ value, label: FORMAT_LABELS[value] }))

export function FormatField({ setup, onChange }: SetupFieldProps): JSX.Element {
    return (
        <View>
            <SectionLabel>Format</SectionLabel>
            <ChipGroup
                label="Format"
                isSegmented
                options={OPTIONS}
                value={setup.format}
                onChange={format => onChange(changeFormat(setup, format))}
            />
        </View>
    )
}
