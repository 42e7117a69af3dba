import type { JSX, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useLayout } from '@/hooks/useLayout'
import { SPACING } from '@/theme'
import { PaneRow } from '../report/PaneRow'

export interface PaneCard {
    key: string
    pane: 'left' | 'right'
    /** False leaves the card out. */
    content: ReactNode
}

export interface CardColumnsProps {
    cards: readonly PaneCard[]
}

function renderColumn(cards: readonly PaneCard[]): JSX.Element {
    return (
        <View style={styles.column}>
            {cards.map(({ key, content }) => content && <View key={key}>{content}</View>)}
        </View>
    )
}

/** Cards in one column in the given order, or each in its pane. */
export function CardColumns({ cards }: CardColumnsProps): JSX.Element {
    if (!useLayout().hasPanes) return renderColumn(cards)
    const columns = ['left', 'right'].map(pane => cards.filter(card => card.pane === pane))
    return <PaneRow panes={columns.map(renderColumn)} />
}

const styles = StyleSheet.create({
    column: { gap: SPACING.md },
})
