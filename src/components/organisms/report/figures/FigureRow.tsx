import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Row } from '@/components/atoms/Row'
import { Bar } from '@/components/charts/Bar'
import { useLayout } from '@/hooks/useLayout'
import { SPACING, TOUCH_TARGET } from '@/theme'
import { Explainable } from './Explainable'
import { describeValue, type FigureLabel, type FigureValue } from './figure'

export interface FigureEntry {
    subjectLabel: string
    value: FigureValue
    fraction: number
    color: string
}

export interface FigureRowProps {
    figure: FigureLabel
    /** One entry is a plain bar. Two grow apart from the middle. */
    entries: readonly FigureEntry[]
    isStatic?: boolean
}

export function FigureRow({ figure, entries, isStatic }: FigureRowProps): JSX.Element {
    const { isNarrow } = useLayout()
    const isComparison = entries.length > 1
    const isLabelAbove = isComparison && isNarrow && entries[0].value.detail !== undefined
    const spokenValue = entries
        .map(({ subjectLabel, value }) =>
            isComparison ? `${subjectLabel} ${describeValue(value)}` : describeValue(value),
        )
        .join('; ')

    const label = (
        <AppText align={isComparison ? 'center' : 'left'} style={styles.label}>
            {figure.label}
        </AppText>
    )
    const [first, second] = entries.map(({ value }, index) => (
        <View
            style={[
                styles.value,
                isComparison && styles.comparedValue,
                index === entries.length - 1 && styles.trailingValue,
            ]}
        >
            <AppText variant="figureSmall">{value.text}</AppText>
            {value.detail !== undefined && (
                <AppText variant="caption" tone="muted">
                    {value.detail}
                </AppText>
            )}
        </View>
    ))
    return (
        <Explainable figure={figure} spokenValue={spokenValue} style={styles.row}>
            {isLabelAbove && label}
            <Row gap="xs" isSpread>
                {isComparison && first}
                {!isLabelAbove && label}
                {second ?? first}
            </Row>
            <Row gap="xs">
                {entries.map(({ fraction, color }, index) => (
                    <Bar
                        key={index}
                        fraction={fraction}
                        color={color}
                        origin={isComparison && index === 0 ? 'right' : 'left'}
                        isStatic={isStatic}
                    />
                ))}
            </Row>
        </Explainable>
    )
}

const styles = StyleSheet.create({
    row: { minHeight: TOUCH_TARGET, justifyContent: 'center', gap: 2, paddingVertical: SPACING.xs },
    label: { flexShrink: 1 },
    value: { flexDirection: 'row', alignItems: 'baseline', columnGap: 6 },
    comparedValue: { flex: 1, flexWrap: 'wrap' },
    trailingValue: { flexDirection: 'row-reverse' },
})
