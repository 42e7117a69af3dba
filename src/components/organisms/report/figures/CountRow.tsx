import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Bar } from '@/components/charts/Bar'
import { SPACING, TOUCH_TARGET } from '@/theme'
import { Explainable } from './Explainable'
import type { FigureRowProps } from './FigureRow'

const BAR_HEIGHT = 20

/** A row of one subject's bar chart: the label, a thick bar and the count. */
export function CountRow({ figure, entries, isStatic }: FigureRowProps): JSX.Element {
    const [{ value, fraction, color }] = entries
    return (
        <Explainable figure={figure} spokenValue={value.text} style={styles.row}>
            <AppText style={styles.label}>{figure.label}</AppText>
            <View style={styles.bar}>
                <Bar fraction={fraction} color={color} height={BAR_HEIGHT} isStatic={isStatic} />
            </View>
            <AppText variant="figureSmall" align="right" style={styles.count}>
                {value.text}
            </AppText>
        </Explainable>
    )
}

const styles = StyleSheet.create({
    row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    label: { width: '43%' },
    bar: { width: '42%', flexShrink: 1, flexDirection: 'row' },
    count: { flexGrow: 1, flexShrink: 0 },
})
