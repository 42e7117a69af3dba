import { FlashList } from '@shopify/flash-list'
import { type JSX, useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { FLOATING_BUTTON_CLEARANCE } from '@/components/atoms/FloatingButton'
import { SectionLabel } from '@/components/atoms/SectionLabel'
import { SetCard } from '@/components/organisms/SetCard'
import { useCurrentTime } from '@/hooks/useCurrentTime'
import { useLayout } from '@/hooks/useLayout'
import { usePlayerNames } from '@/hooks/usePlayerNames'
import type { SetListItem } from '@/services/data/sets/listSets'
import { HINGE_GUTTER, SPACING } from '@/theme'
import { type DayRow, groupIntoDayRows } from '@/utils/dayRows'
import { formatDayHeading, formatTimeOfDay } from '@/utils/formatTime'
import { formatSetOccasion } from '@/utils/labels'
import { OrphanedVideoList } from './OrphanedVideoList'

export interface SetListProps {
    /** Newest first. */
    sets: SetListItem[]
}

function getCaption(set: SetListItem): string {
    return `${formatTimeOfDay(set.recordedAt)} · ${formatSetOccasion(set.format, set)}`
}

export function SetList({ sets }: SetListProps): JSX.Element {
    const playerNames = usePlayerNames()
    const { isUnfolded, hasPanes } = useLayout()
    const nowMs = useCurrentTime()
    const columnCount = hasPanes ? 2 : 1
    const rows = useMemo(() => groupIntoDayRows(sets, columnCount), [sets, columnCount])

    function renderRow({ item: row }: { item: DayRow<SetListItem> }): JSX.Element {
        return (
            <View style={styles.row}>
                {row.startsDay && (
                    <SectionLabel>{formatDayHeading(row.items[0].recordedAt, nowMs)}</SectionLabel>
                )}
                <View style={[styles.cards, isUnfolded && styles.unfoldedCards]}>
                    {row.items.map((set, index) => (
                        <View key={index} style={styles.cell}>
                            <SetCard
                                set={set}
                                caption={getCaption(set)}
                                playerNames={playerNames}
                            />
                        </View>
                    ))}
                    {row.items.length < columnCount && <View style={styles.cell} />}
                </View>
            </View>
        )
    }

    return (
        <FlashList
            data={rows}
            renderItem={renderRow}
            keyExtractor={row => row.items[0].id}
            getItemType={row => String(row.startsDay)}
            ListHeaderComponent={OrphanedVideoList}
            // A new set is inserted at the top, where it must be seen.
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.content}
        />
    )
}

const styles = StyleSheet.create({
    content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
    row: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
    cards: { flexDirection: 'row', gap: SPACING.md },
    unfoldedCards: { gap: HINGE_GUTTER },
    cell: { flex: 1 },
})
