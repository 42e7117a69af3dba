import type { JSX } from 'react'
import { StyleSheet } from 'react-native'
import { ReportCard } from '@/components/organisms/report/cards/ReportCard'
import { usePlayerNames } from '@/hooks/usePlayerNames'
import { type PlayerSet, sumTotals } from '@/statistics/profile'
import { SPACING } from '@/theme'
import { PagedRows } from './PagedRows'
import { PlayerSetRow } from './PlayerSetRow'
import { describeResults } from './profileText'

export interface PlayerSetsCardProps {
    title: string
    playerId: string
    /** Oldest first. The card starts with the newest. */
    sets: readonly PlayerSet[]
}

export function PlayerSetsCard({ title, playerId, sets }: PlayerSetsCardProps): JSX.Element {
    const playerNames = usePlayerNames()
    return (
        <ReportCard title={title} accessory={describeResults(sumTotals(sets))} style={styles.card}>
            <PagedRows
                items={[...sets].reverse()}
                noun="sets"
                getKey={set => set.id}
                renderRow={set => (
                    <PlayerSetRow set={set} playerId={playerId} playerNames={playerNames} />
                )}
            />
        </ReportCard>
    )
}

const styles = StyleSheet.create({
    card: { paddingBottom: SPACING.xs },
})
