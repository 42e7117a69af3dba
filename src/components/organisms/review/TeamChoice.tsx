import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Touchable } from '@/components/atoms/Touchable'
import { usePlayerNames } from '@/hooks/usePlayerNames'
import { applyOpacity, createStyleHook, RADIUS, SPACING } from '@/theme'
import { type BySide, type Side, SIDES, type TeamSlot } from '@/types'
import { COLOR_LABELS } from '@/utils/labels'
import { TeamLabel } from './TeamLabel'

export interface TeamChoiceProps {
    /** Read by the screen reader. */
    label: string
    teams: BySide<TeamSlot>
    value: Side | null
    onChange: (side: Side) => void
}

export function TeamChoice({ label, teams, value, onChange }: TeamChoiceProps): JSX.Element {
    const styles = useStyles()
    const { getTeamName } = usePlayerNames()
    return (
        <View role="radiogroup" aria-label={label} style={styles.group}>
            {SIDES.map(side => (
                <Touchable
                    key={side}
                    role="radio"
                    aria-checked={side === value}
                    aria-label={`${COLOR_LABELS[teams[side].color]}, ${getTeamName(teams[side])}`}
                    onPress={() => onChange(side)}
                    style={[styles.option, side === value && styles.selected]}
                >
                    <TeamLabel color={teams[side].color} />
                    <AppText variant="caption" tone="muted" numberOfLines={1}>
                        {getTeamName(teams[side])}
                    </AppText>
                </Touchable>
            ))}
        </View>
    )
}

const useStyles = createStyleHook(({ colors }) =>
    StyleSheet.create({
        group: { flexDirection: 'row', gap: SPACING.sm },
        option: {
            flex: 1,
            paddingHorizontal: SPACING.md,
            paddingVertical: SPACING.sm,
            borderWidth: 2,
            borderColor: colors.outline,
            borderRadius: RADIUS.card,
        },
        selected: { borderColor: colors.accent, backgroundColor: applyOpacity(colors.accent, 0.1) },
    }),
)
