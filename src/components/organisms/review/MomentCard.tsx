import type { JSX, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Card } from '@/components/atoms/Card'
import { Row } from '@/components/atoms/Row'
import { Touchable } from '@/components/atoms/Touchable'
import { createStyleHook, SPACING } from '@/theme'
import type { TeamColor } from '@/types'
import { formatVideoTime } from '@/utils/formatTime'
import { COLOR_LABELS } from '@/utils/labels'
import { TeamLabel } from './TeamLabel'

export interface MomentCardProps {
    tMs: number
    color: TeamColor
    details: string
    isSelected: boolean
    isStruckOut?: boolean
    onPlay: () => void
    trailing: ReactNode
    /** Further actions, shown while the card is selected. */
    footer?: ReactNode
    testID: string
}

/** A playable moment of the video at which a team scored, or may have. */
export function MomentCard(props: MomentCardProps): JSX.Element {
    const { tMs, color, details, isSelected, isStruckOut = false, footer } = props
    const styles = useStyles()
    const time = formatVideoTime(tMs)
    return (
        <Card testID={props.testID} style={[styles.card, isSelected && styles.selected]}>
            <Row style={styles.main}>
                <Touchable
                    aria-label={`Play ${time}, ${COLOR_LABELS[color]}, ${details}`}
                    aria-selected={isSelected}
                    onPress={props.onPlay}
                    style={styles.summary}
                >
                    <View style={styles.heading}>
                        <AppText
                            variant="figureSmall"
                            tone={isStruckOut ? 'muted' : 'text'}
                            style={isStruckOut && styles.struckOut}
                        >
                            {time}
                        </AppText>
                        <TeamLabel color={color} isMuted={isStruckOut} />
                    </View>
                    <AppText variant="caption" tone="muted">
                        {details}
                    </AppText>
                </Touchable>
                {props.trailing}
            </Row>
            {isSelected && footer && <View style={styles.footer}>{footer}</View>}
        </Card>
    )
}

const useStyles = createStyleHook(({ colors }) =>
    StyleSheet.create({
        card: { gap: 0, padding: 0 },
        selected: { borderColor: colors.accent },
        main: { paddingRight: SPACING.sm },
        summary: {
            flex: 1,
            minHeight: 64,
            justifyContent: 'center',
            paddingVertical: SPACING.sm,
            paddingLeft: SPACING.md,
        },
        heading: {
            flexDirection: 'row',
            flexWrap: 'wrap',
            alignItems: 'center',
            columnGap: SPACING.sm,
        },
        struckOut: { textDecorationLine: 'line-through' },
        footer: {
            flexDirection: 'row',
            flexWrap: 'wrap',
            alignItems: 'center',
            columnGap: SPACING.lg,
            marginHorizontal: SPACING.md,
            borderTopWidth: 1,
            borderTopColor: colors.outline,
        },
    }),
)
