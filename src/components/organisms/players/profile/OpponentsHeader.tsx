import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Icon } from '@/components/atoms/Icon'
import { Touchable } from '@/components/atoms/Touchable'
import { useLayout } from '@/hooks/useLayout'
import type { OpponentColumn, OpponentOrder } from '@/statistics/profile'
import { TOUCH_TARGET } from '@/theme'
import { CHEVRON_SIZE, OPPONENT_COLUMNS } from './opponentColumns'

export interface OpponentsHeaderProps {
    order: OpponentOrder
    onChange: (order: OpponentOrder) => void
}

/** The column titles. A tap sorts by the column, and a second tap reverses the order. */
export function OpponentsHeader({ order, onChange }: OpponentsHeaderProps): JSX.Element {
    const { isNarrow } = useLayout()
    const direction = order.isDescending ? 'descending' : 'ascending'

    function sortBy(column: OpponentColumn): void {
        const isDescending = column === order.column ? !order.isDescending : column !== 'name'
        onChange({ column, isDescending })
    }

    return (
        <View style={[styles.row, !isNarrow && styles.besideChevron]}>
            {OPPONENT_COLUMNS.map(({ column, title, spokenTitle, width }) => {
                const isSorted = column === order.column
                return (
                    <Touchable
                        key={column}
                        aria-label={
                            isSorted
                                ? `Sorted by ${spokenTitle}, ${direction}`
                                : `Sort by ${spokenTitle}`
                        }
                        onPress={() => sortBy(column)}
                        style={[styles.title, width ? [styles.figure, { width }] : styles.name]}
                    >
                        <AppText
                            variant={isSorted ? 'captionStrong' : 'caption'}
                            tone={isSorted ? 'accent' : 'muted'}
                            maxFontSizeMultiplier={1.2}
                        >
                            {title}
                        </AppText>
                        {isSorted && (
                            <Icon
                                name={order.isDescending ? 'arrow-down' : 'arrow-up'}
                                size={14}
                                tone="accent"
                            />
                        )}
                    </Touchable>
                )
            })}
        </View>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    besideChevron: { paddingRight: CHEVRON_SIZE },
    title: { minHeight: TOUCH_TARGET, alignItems: 'center', gap: 2 },
    name: { flex: 1, flexDirection: 'row' },
    figure: { flexDirection: 'row-reverse' },
})
