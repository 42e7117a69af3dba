import type { JSX, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useLayout } from '@/hooks/useLayout'
import { SPACING } from '@/theme'
import { PaneRow } from './PaneRow'

export interface CardStackProps {
    cards: readonly ReactNode[]
}

function renderColumn(cards: readonly ReactNode[]): JSX.Element {
    return (
        <View style={styles.column}>
            {cards.map((card, index) => (
                <View key={index}>{card}</View>
            ))}
        </View>
    )
}

/** Cards in one column, or alternating between two panes, so that none lies on the hinge. */
export function CardStack({ cards }: CardStackProps): JSX.Element {
    const { hasPanes, isUnfolded } = useLayout()
    if (!hasPanes || (cards.length === 1 && !isUnfolded)) {
        return renderColumn(cards)
    }
    const columns = [0, 1].map(column => cards.filter((_card, index) => index % 2 === column))
    return <PaneRow panes={columns.map(renderColumn)} />
}

const styles = StyleSheet.create({
    column: { gap: SPACING.md },
})
