import { type JSX, useMemo, useState } from 'react'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { PagedRows } from '@/components/organisms/players/PagedRows'
import { hasSmallSampleMark, SMALL_SAMPLE_NOTE } from '@/components/organisms/players/profileText'
import { ReportCard } from '@/components/organisms/report/cards/ReportCard'
import { usePlayerNames } from '@/hooks/usePlayerNames'
import { type OpponentOrder, type OpponentRow, sortOpponentRows } from '@/statistics/profile'
import { SPACING } from '@/theme'
import { OpponentsHeader } from './OpponentsHeader'
import { OpponentTableRow } from './OpponentTableRow'

export interface OpponentsCardProps {
    rows: readonly OpponentRow[]
    onSelect: (opponentId: string) => void
}

export function OpponentsCard({ rows, onSelect }: OpponentsCardProps): JSX.Element {
    const [order, setOrder] = useState<OpponentOrder>({ column: 'sets', isDescending: true })
    const { getPlayerName } = usePlayerNames()
    const sortedRows = useMemo(
        () => sortOpponentRows(rows, order, getPlayerName),
        [rows, order, getPlayerName],
    )
    return (
        <ReportCard title="Against opponents" style={styles.card}>
            <OpponentsHeader order={order} onChange={setOrder} />
            <PagedRows
                items={sortedRows}
                noun="opponents"
                getKey={row => row.opponentId}
                renderRow={row => (
                    <OpponentTableRow
                        name={getPlayerName(row.opponentId)}
                        row={row}
                        onPress={() => onSelect(row.opponentId)}
                    />
                )}
            />
            {rows.length === 0 && (
                <AppText tone="muted" style={styles.note}>
                    These sets ended before the player’s leg.
                </AppText>
            )}
            {rows.some(({ conversion }) => hasSmallSampleMark(conversion)) && (
                <AppText variant="caption" tone="muted" style={styles.note}>
                    {SMALL_SAMPLE_NOTE}
                </AppText>
            )}
        </ReportCard>
    )
}

const styles = StyleSheet.create({
    card: { gap: 0, paddingBottom: SPACING.xs },
    note: { paddingBottom: SPACING.sm },
})
