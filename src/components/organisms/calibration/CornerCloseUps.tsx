import chunk from 'lodash/chunk'
import sortBy from 'lodash/sortBy'
import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import type { DraggablePoints } from '@/hooks/calibration/usePointDrag'
import { useMeasuredSize } from '@/hooks/useMeasuredSize'
import { SPACING } from '@/theme'
import type { Corners } from '@/types'
import { CloseUp } from './CloseUp'

const MIN_GRID_HEIGHT = 170
const MIN_ROW_HEIGHT = 80

/** The corner indexes in reading order: top left, top right, bottom left, bottom right. */
function listIndexesInReadingOrder(corners: Corners): number[] {
    const rows = chunk(
        sortBy([0, 1, 2, 3], index => corners[index].y),
        2,
    )
    return rows.flatMap(row => sortBy(row, index => corners[index].x))
}

export interface CornerCloseUpsProps extends DraggablePoints {
    uri: string
    aspectRatio: number
    corners: Corners
}

/** Fills the height that a landscape frame leaves on an upright phone with its four corners. */
export function CornerCloseUps({ corners, ...closeUpProps }: CornerCloseUpsProps): JSX.Element {
    const [{ height }, handleLayout] = useMeasuredSize()
    const rows = chunk(listIndexesInReadingOrder(corners), height >= MIN_GRID_HEIGHT ? 2 : 4)
    return (
        <View style={styles.area} onLayout={handleLayout}>
            {height >= MIN_ROW_HEIGHT && (
                <View style={styles.grid}>
                    {rows.map((indexes, rowIndex) => (
                        <View key={rowIndex} style={styles.row}>
                            {indexes.map(index => (
                                <CloseUp key={index} index={index} {...closeUpProps} />
                            ))}
                        </View>
                    ))}
                    <AppText aria-hidden variant="caption" tone="muted" align="center">
                        Slide a close-up to fine-tune its corner
                    </AppText>
                </View>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    area: { flex: 1, marginHorizontal: SPACING.lg },
    grid: { position: 'absolute', inset: 0, gap: SPACING.sm },
    row: { flex: 1, flexDirection: 'row', gap: SPACING.sm },
})
