import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { type JSX, useEffect, useRef, useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { Notice } from '@/components/molecules/Notice'
import type { ReviewItem } from '@/hooks/review/reviewItems'
import type { Review } from '@/hooks/review/useReview'
import { useMeasuredSize } from '@/hooks/useMeasuredSize'
import { SPACING } from '@/theme'
import { ReviewListItem } from './ReviewListItem'

/** In dp at the normal font size. A narrower row has no room for two labeled buttons. */
const MIN_LABELED_WIDTH = 350
/** From 0 (top) to 1. It keeps the selected goal's neighbors in view. */
const SELECTED_VIEW_POSITION = 0.5

export interface ReviewListProps {
    review: Review
}

/** The goals and other review items. It keeps the selected one in view. */
export function ReviewList({ review }: ReviewListProps): JSX.Element {
    const { items, selection, detail, statistics } = review
    const listRef = useRef<FlashListRef<ReviewItem>>(null)
    const [{ width, height }, handleLayout] = useMeasuredSize()
    const [isLoaded, setIsLoaded] = useState(false)
    const isCompact = width / useWindowDimensions().fontScale < MIN_LABELED_WIDTH
    const selectedIndex = items.findIndex(({ key }) => key === selection.selectedKey)
    const [initialIndex] = useState(selectedIndex)
    // The list opens on its selection. An animated scroll can be lost while it is first laid out.
    const isAnimated = !useReducedMotion() && selectedIndex !== initialIndex

    useEffect(() => {
        if (!isLoaded || selectedIndex < 0) return
        // The selected row grows, and the list measures it in the next frame.
        const frameId = requestAnimationFrame(() => {
            void listRef.current?.scrollToIndex({
                index: selectedIndex,
                viewPosition: SELECTED_VIEW_POSITION,
                animated: isAnimated,
            })
        })
        return () => cancelAnimationFrame(frameId)
    }, [isLoaded, selectedIndex, isAnimated, height])

    const emptyNotice = (
        <View style={styles.item}>
            <Notice
                icon="playlist-plus"
                tone="link"
                title={statistics.isTracked ? 'No goals found' : 'No goals yet'}
                message="Go to the moment of each goal and tap Add goal."
            />
        </View>
    )
    return (
        <View onLayout={handleLayout} style={styles.list}>
            <FlashList
                ref={listRef}
                testID="review-list"
                data={items}
                initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
                keyExtractor={item => item.key}
                getItemType={item => item.kind}
                maintainVisibleContentPosition={{ disabled: true }}
                onLoad={() => setIsLoaded(true)}
                ListHeaderComponent={detail.goals.length === 0 ? emptyNotice : null}
                renderItem={({ item }) => (
                    <View style={styles.item}>
                        <ReviewListItem item={item} review={review} isCompact={isCompact} />
                    </View>
                )}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    list: { flex: 1 },
    item: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
})
