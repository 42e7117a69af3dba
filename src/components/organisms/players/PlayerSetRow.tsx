import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Touchable } from '@/components/atoms/Touchable'
import { useOpenSet } from '@/hooks/useOpenSet'
import { getSetResult, type PlayerSet, type SetResult } from '@/statistics/profile'
import { applyOpacity, type Palette, RADIUS, SPACING, TOUCH_TARGET, useTheme } from '@/theme'
import { formatScore } from '@/utils/formatNumber'
import { formatShortDate } from '@/utils/formatTime'
import { listPlayerIds, type PlayerNames } from '@/utils/playerNames'
import { FORMAT_FILTER_LABELS } from './profileText'

const RESULT_MARKS: Record<SetResult, { label: string; tone: keyof Palette }> = {
    won: { label: 'Won', tone: 'success' },
    lost: { label: 'Lost', tone: 'error' },
    drawn: { label: 'Drawn', tone: 'muted' },
}

export interface PlayerSetRowProps {
    set: PlayerSet
    playerId: string
    playerNames: PlayerNames
}

function describeLineup({ set, playerId, playerNames }: PlayerSetRowProps): string {
    const partnerId = listPlayerIds(set.team.segments).find(id => id !== playerId)
    return set.format === '2v2' && partnerId
        ? `with ${playerNames.getPlayerName(partnerId)}`
        : FORMAT_FILTER_LABELS[set.format]
}

/** A set from the player's view, with their own score first. It opens the set's report. */
export function PlayerSetRow(props: PlayerSetRowProps): JSX.Element {
    const { set, playerNames } = props
    const { colors } = useTheme()
    const openSet = useOpenSet()
    const { label, tone } = RESULT_MARKS[getSetResult(set)]
    const opponents = playerNames.getTeamName(set.opposingTeam)
    const score = formatScore(set.score.scored, set.score.conceded)
    const caption = `${formatShortDate(set.recordedAt)} · ${describeLineup(props)}`
    return (
        <Touchable
            aria-label={`${label} ${score} against ${opponents}. ${caption}`}
            onPress={() => openSet({ id: set.id, status: 'done' })}
            style={styles.row}
        >
            <View style={[styles.mark, { backgroundColor: applyOpacity(colors[tone], 0.1) }]}>
                <AppText variant="bodyStrong" tone={tone} allowFontScaling={false}>
                    {label[0]}
                </AppText>
            </View>
            <View style={styles.text}>
                <AppText variant="bodyStrong" numberOfLines={2}>
                    <AppText tone="muted">vs </AppText>
                    {opponents}
                </AppText>
                <AppText variant="caption" tone="muted" numberOfLines={1}>
                    {caption}
                </AppText>
            </View>
            <AppText variant="figureSmall">{score}</AppText>
        </Touchable>
    )
}

const styles = StyleSheet.create({
    row: {
        minHeight: TOUCH_TARGET,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        paddingVertical: SPACING.sm,
    },
    mark: {
        width: 30,
        height: 30,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.control,
    },
    text: { flex: 1 },
})
