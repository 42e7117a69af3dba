import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Icon } from '@/components/atoms/Icon'
import { Touchable } from '@/components/atoms/Touchable'
import {
    describeResults,
    formatDifference,
    formatMarkedPercent,
    hasSmallSampleMark,
} from '@/components/organisms/players/profileText'
import { formatRate } from '@/components/organisms/report/reportText'
import { useLayout } from '@/hooks/useLayout'
import { isSmallSample } from '@/statistics'
import type { OpponentRow } from '@/statistics/profile'
import { type Palette, SPACING } from '@/theme'
import { formatCount, formatPercent, formatScore } from '@/utils/formatNumber'
import { CHEVRON_SIZE, FIGURE_COLUMN_WIDTHS } from './opponentColumns'
import { TableFigure } from './TableFigure'

export interface OpponentTableRowProps {
    name: string
    row: OpponentRow
    onPress: () => void
}

function getDifferenceTone(difference: number): keyof Palette {
    if (difference === 0) return 'muted'
    return difference > 0 ? 'success' : 'error'
}

function describeRow(name: string, row: OpponentRow): string {
    const { setCount, goals, conversion } = row
    return [
        `${name}: ${formatCount(setCount, 'set')}`,
        `goals ${formatScore(goals.scored, goals.conceded)}`,
        `conversion ${formatPercent(conversion.count, conversion.total)}`,
        formatRate(conversion),
        ...(hasSmallSampleMark(conversion) ? ['small sample'] : []),
        describeResults(row),
    ].join(', ')
}

export function OpponentTableRow({ name, row, onPress }: OpponentTableRowProps): JSX.Element {
    const { isNarrow } = useLayout()
    const { setCount, won, goals, conversion } = row
    const goalDifference = goals.scored - goals.conceded
    return (
        <Touchable aria-label={describeRow(name, row)} onPress={onPress} style={styles.row}>
            <AppText variant="bodyStrong" numberOfLines={2} style={styles.name}>
                {name}
            </AppText>
            <TableFigure
                width={FIGURE_COLUMN_WIDTHS.sets}
                value={String(setCount)}
                detail={`${won} won`}
            />
            <TableFigure
                width={FIGURE_COLUMN_WIDTHS.goals}
                value={formatScore(goals.scored, goals.conceded)}
                detail={formatDifference(goalDifference)}
                detailTone={getDifferenceTone(goalDifference)}
            />
            <TableFigure
                width={FIGURE_COLUMN_WIDTHS.conversion}
                value={formatMarkedPercent(conversion)}
                detail={formatRate(conversion)}
                tone={isSmallSample(conversion) ? 'muted' : 'text'}
            />
            {!isNarrow && (
                <View style={styles.chevron}>
                    <Icon name="chevron-right" size={CHEVRON_SIZE} />
                </View>
            )}
        </Touchable>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.sm },
    name: { flex: 1, paddingRight: SPACING.xs },
    chevron: { left: SPACING.sm },
})
