import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import type { Habit } from '@/statistics/profile'
import { applyOpacity, createStyleHook, RADIUS, SPACING } from '@/theme'
import { formatCount, formatInteger } from '@/utils/formatNumber'
import { formatMarkedPercent } from '../profileText'
import type { HabitText } from './scoutingText'

export interface HabitTilesProps<Option extends string> {
    habit: Habit<Option>
    text: HabitText<Option>
}

/** One tile an option, filled from the bottom to its share of the attempts. */
export function HabitTiles<Option extends string>({
    habit,
    text,
}: HabitTilesProps<Option>): JSX.Element | null {
    const styles = useStyles()
    if (habit.total === 0) return null
    return (
        <View style={styles.tiles}>
            {habit.options.map(({ name, rate }) => {
                const isFavorite = name === habit.favorite
                return (
                    <View
                        key={name}
                        accessible
                        style={[styles.tile, isFavorite && styles.favorite]}
                    >
                        <View
                            style={[
                                styles.fill,
                                isFavorite && styles.favoriteFill,
                                { height: `${(100 * rate.total) / habit.total}%` },
                            ]}
                        />
                        <View style={styles.content}>
                            <AppText variant="captionStrong">{text.options[name].label}</AppText>
                            <AppText variant="figure" tone={isFavorite ? 'accent' : 'text'}>
                                {formatMarkedPercent({ count: rate.total, total: habit.total })}
                            </AppText>
                            <AppText variant="caption" align="center">
                                {formatCount(rate.total, ...text.units)}
                                {'\n'}
                                {formatInteger(rate.count)} {text.successLabel}
                            </AppText>
                        </View>
                    </View>
                )
            })}
        </View>
    )
}

const useStyles = createStyleHook(({ colors }) =>
    StyleSheet.create({
        tiles: { flexDirection: 'row', gap: SPACING.sm, marginVertical: SPACING.xs },
        tile: {
            flex: 1,
            overflow: 'hidden',
            borderWidth: 1,
            borderColor: colors.outline,
            borderRadius: RADIUS.control,
        },
        favorite: { borderColor: colors.accent },
        fill: {
            position: 'absolute',
            left: 0,
            right: 0,
            bottom: 0,
            backgroundColor: applyOpacity(colors.neutral, 0.22),
        },
        favoriteFill: { backgroundColor: applyOpacity(colors.accent, 0.16) },
        content: { alignItems: 'center', padding: SPACING.sm },
    }),
)
