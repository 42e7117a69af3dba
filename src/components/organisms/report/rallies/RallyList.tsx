import { FlashList } from '@shopify/flash-list'
import { type JSX, useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Button } from '@/components/atoms/Button'
import { Row } from '@/components/atoms/Row'
import { EmptyState } from '@/components/molecules/EmptyState'
import { Sheet } from '@/components/molecules/Sheet'
import { PaneRow } from '@/components/organisms/report/PaneRow'
import type { SetReportData } from '@/components/organisms/report/set/setReportData'
import { useLayout } from '@/hooks/useLayout'
import { SPACING } from '@/theme'
import { SIDES } from '@/types'
import { formatScore } from '@/utils/formatNumber'
import { RallyCard } from './RallyCard'
import { RallyReplay } from './RallyReplay'
import { listRallyItems, type RallyItem } from './rallyText'

const LEGEND = (
    <AppText variant="caption" tone="muted">
        Each circle is a ball played by the goalie (G), defense (D), midfield (M) or attack (A). Tap
        a rally to replay it.
    </AppText>
)

export interface RallyListProps {
    report: SetReportData
}

function hasReplay({ rally }: RallyItem): boolean {
    return rally.possessions.length > 0
}

/** Every rally in order. With two panes, a rally stands under the team that scored or served. */
export function RallyList({ report }: RallyListProps): JSX.Element {
    const { hasPanes } = useLayout()
    const items = useMemo(() => listRallyItems(report), [report])
    const replayItems = items.filter(hasReplay)
    const [replayIndex, setReplayIndex] = useState(-1)
    const replayItem: RallyItem | undefined = replayItems[replayIndex]

    if (items.length === 0) {
        return (
            <EmptyState
                icon="format-list-numbered"
                title="Nothing to list"
                message="No play and no goal was recorded in this set."
            />
        )
    }

    function renderItem({ item }: { item: RallyItem }): JSX.Element {
        const { goal, possessions } = item.rally
        const openReplay = (): void => setReplayIndex(replayItems.indexOf(item))
        const card = (
            <RallyCard
                item={item}
                teams={report.set.teams}
                onPress={hasReplay(item) ? openReplay : undefined}
            />
        )
        const paneSide = (goal ?? possessions[0]).team
        return (
            <View style={styles.item}>
                {hasPanes ? <PaneRow panes={SIDES.map(side => side === paneSide && card)} /> : card}
            </View>
        )
    }

    return (
        <>
            <FlashList
                data={items}
                renderItem={renderItem}
                ListFooterComponent={replayItems.length > 0 ? LEGEND : null}
                contentContainerStyle={styles.list}
            />
            {replayItem && (
                <Sheet
                    title={`${formatScore(replayItem.score.A, replayItem.score.B)} · ${replayItem.title}`}
                    onDismiss={() => setReplayIndex(-1)}
                    footer={
                        <Row isSpread>
                            <Button
                                label="Previous"
                                variant="text"
                                isDisabled={replayIndex === 0}
                                onPress={() => setReplayIndex(replayIndex - 1)}
                            />
                            <Button
                                label="Next"
                                variant="text"
                                isDisabled={replayIndex === replayItems.length - 1}
                                onPress={() => setReplayIndex(replayIndex + 1)}
                            />
                        </Row>
                    }
                >
                    <RallyReplay key={replayIndex} report={report} item={replayItem} />
                </Sheet>
            )}
        </>
    )
}

const styles = StyleSheet.create({
    list: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
    item: { paddingBottom: SPACING.sm },
})
