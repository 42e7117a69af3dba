import type { JSX } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Row } from '@/components/atoms/Row'
import { Bar } from '@/components/charts/Bar'
import { COMPACT_MAX_FONT_SCALE, SPACING, TOUCH_TARGET } from '@/theme'
import { Explainable } from './Explainable'
import { describeValue, type FigureLabel, type FigureValue } from './figure'

/** With less width for the font size, a label no longer fits between two values. */
const MIN_CENTER_LABEL_WIDTH = 280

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
    /** Puts the counts under a value instead of beside it. */
    isStacked?: boolean
    isStatic?: boolean
    hasBar?: boolean
}

export function FigureRow({
    figure,
    entries,
    isStacked,
    isStatic,
    hasBar = true,
}: FigureRowProps): JSX.Element {
    const { width, fontScale } = useWindowDimensions()
    const isComparison = entries.length > 1
    const isLabelAbove = isComparison && width / fontScale < MIN_CENTER_LABEL_WIDTH

    const spokenValue = entries
        .map(({ subjectLabel, value }) =>
            isComparison ? `${subjectLabel} ${describeValue(value)}` : describeValue(value),
        )
        .join('; ')

    const [first, second] = entries.map(({ value }, index) => {
        const isTrailing = index === entries.length - 1
        const layout = isStacked
            ? isTrailing && styles.trailingStack
            : [styles.inline, isTrailing && styles.trailingInline]
        return (
            <View style={[isComparison && styles.comparedValue, layout]}>
                <AppText variant="figureSmall">{value.text}</AppText>
                {value.detail !== undefined && (
                    <AppText
                        variant="caption"
                        tone="muted"
                        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                    >
                        {value.detail}
                    </AppText>
                )}
            </View>
        )
    })
    return (
        <Explainable figure={figure} spokenValue={spokenValue} style={styles.row}>
            {isLabelAbove && (
                <AppText align="center" style={styles.topLabel}>
                    {figure.label}
                </AppText>
            )}
            <Row gap="xs" isSpread>
                {isComparison && first}
                {!isLabelAbove && (
                    <AppText
                        align={isComparison ? 'center' : 'left'}
                        style={isComparison ? styles.centerLabel : styles.label}
                    >
                        {figure.label}
                    </AppText>
                )}
                {second ?? first}
            </Row>
            {hasBar && (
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
            )}
        </Explainable>
    )
}

const styles = StyleSheet.create({
    row: { minHeight: TOUCH_TARGET, justifyContent: 'center', gap: 2, paddingVertical: SPACING.xs },
    label: { flexShrink: 1 },
    topLabel: { marginTop: SPACING.md },
    centerLabel: { maxWidth: '50%' },
    comparedValue: { flex: 1 },
    inline: { flexDirection: 'row', alignItems: 'baseline', columnGap: 6 },
    trailingInline: { flexDirection: 'row-reverse' },
    trailingStack: { alignItems: 'flex-end' },
})
