import { FlashList } from '@shopify/flash-list'
import type { JSX, ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { FLOATING_BUTTON_CLEARANCE } from '@/components/atoms/FloatingButton'
import { useLayout } from '@/hooks/useLayout'
import { HINGE_GUTTER, SPACING } from '@/theme'

export interface CardListProps<Item> {
    items: readonly Item[]
    getKey: (item: Item) => string
    renderCard: (item: Item) => ReactElement
    header?: ReactElement
    /** For a list that is itself one pane. */
    isSingleColumn?: boolean
    emptyState?: ReactElement
}

/** A virtualized list of cards, with one column in each pane. */
export function CardList<Item>(props: CardListProps<Item>): JSX.Element {
    const { items, getKey, renderCard, header, emptyState } = props
    const hasTwoColumns = useLayout().hasPanes && !props.isSingleColumn

    function renderItem({ item, index }: { item: Item; index: number }): JSX.Element {
        const gutterStyle = index % 2 === 0 ? styles.leftCell : styles.rightCell
        return <View style={[styles.cell, hasTwoColumns && gutterStyle]}>{renderCard(item)}</View>
    }

    return (
        <FlashList
            data={items}
            numColumns={hasTwoColumns ? 2 : 1}
            keyExtractor={getKey}
            renderItem={renderItem}
            ListHeaderComponent={header}
            ListHeaderComponentStyle={styles.header}
            ListEmptyComponent={emptyState}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            // A new item is inserted at the top, where it must be seen.
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.content}
        />
    )
}

const styles = StyleSheet.create({
    content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
    header: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
    cell: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
    leftCell: { paddingRight: HINGE_GUTTER / 2 },
    rightCell: { paddingLeft: HINGE_GUTTER / 2 },
})
