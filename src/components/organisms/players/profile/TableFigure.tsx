import type { JSX } from 'react'
import { View } from 'react-native'
import { AppText, type AppTextProps } from '@/components/atoms/AppText'
import type { Palette } from '@/theme'

/** The columns have a fixed width, so a long or enlarged figure shrinks to fit. */
const CELL_TEXT_PROPS = {
    align: 'right',
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
    maxFontSizeMultiplier: 1.3,
} as const satisfies AppTextProps

export interface TableFigureProps {
    width: number
    value: string
    detail: string
    tone?: keyof Palette
    detailTone?: keyof Palette
}

/** A table cell: a figure over its detail. */
export function TableFigure(props: TableFigureProps): JSX.Element {
    const { width, value, detail, tone, detailTone = 'muted' } = props
    return (
        <View style={{ width }}>
            <AppText variant="bodyStrong" tone={tone} {...CELL_TEXT_PROPS}>
                {value}
            </AppText>
            <AppText variant="caption" tone={detailTone} {...CELL_TEXT_PROPS}>
                {detail}
            </AppText>
        </View>
    )
}
