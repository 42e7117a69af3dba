import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { Portal } from 'react-native-paper'
import { IconButton } from '@/components/atoms/IconButton'
import { useCardSharing } from '@/hooks/report/useCardSharing'
import { useLayout } from '@/hooks/useLayout'
import { createStyleHook, RADIUS, SPACING } from '@/theme'
import { ShareCard } from './ShareCard'
import { createShareText, type ShareSummary } from './shareText'

const CARD_WIDTH = 368

export interface ShareButtonProps {
    summary: ShareSummary
}

/** Opens the share sheet with an image and text. The image is on screen while it is captured. */
export function ShareButton({ summary }: ShareButtonProps): JSX.Element {
    const styles = useStyles()
    const { width } = useLayout()
    const { isSharing, cardRef, startSharing, shareCard } = useCardSharing(
        summary.caption,
        createShareText(summary),
    )
    const cardWidth = Math.min(CARD_WIDTH, width - SPACING.lg)
    return (
        <>
            <IconButton icon="share-variant" label="Share" tone="accent" onPress={startSharing} />
            {isSharing && (
                <Portal>
                    <View aria-hidden style={styles.backdrop}>
                        <View style={styles.frame}>
                            <View
                                ref={cardRef}
                                testID="share-card"
                                collapsable={false}
                                style={[styles.card, { width: cardWidth }]}
                                onLayout={shareCard}
                            >
                                <ShareCard {...summary} />
                            </View>
                        </View>
                    </View>
                </Portal>
            )}
        </>
    )
}

const useStyles = createStyleHook(({ colors }) =>
    StyleSheet.create({
        backdrop: {
            flex: 1,
            alignItems: 'center',
            justifyContent: 'center',
            backgroundColor: colors.backdrop,
        },
        frame: { overflow: 'hidden', borderRadius: RADIUS.card },
        card: { pointerEvents: 'none' },
    }),
)
