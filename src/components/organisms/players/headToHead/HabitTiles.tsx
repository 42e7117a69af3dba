import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Row } from '@/components/atoms/Row'
import { Bar } from '@/components/charts/Bar'
import { formatMarkedPercent } from '@/components/organisms/players/profileText'
import type { Habit } from '@/statistics'
import {
    applyOpacity,
    COMPACT_MAX_FONT_SCALE,
    createStyleHook,
    RADIUS,
    SPACING,
    useTheme,
} from '@/theme'
import { formatCount, formatInteger } from '@/utils/formatNumber'
import type { HabitText } from './scoutingText'

export interface HabitTilesProps<Option extends string> {
    habit: Habit<Option>
    text: HabitText<Option>
}

/** One tile for each option, with its share of the attempts. */
export function HabitTiles<Option extends string>({
    habit,
    text,
}: HabitTilesProps<Option>): JSX.Element | null {
    const styles = useStyles()
    const { colors } = useTheme()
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
                        <AppText
                            variant="captionStrong"
                            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                        >
                            {text.options[name].label}
                        </AppText>
                        <AppText variant="figure" tone={isFavorite ? 'accent' : 'text'}>
                            {formatMarkedPercent({ count: rate.total, total: habit.total })}
                        </AppText>
                        <Row style={styles.bar}>
                            <Bar
                                fraction={rate.total / habit.total}
                                color={isFavorite ? colors.accent : colors.neutral}
                                height={6}
                            />
                        </Row>
                        <AppText
                            variant="caption"
                            tone="muted"
                            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                            align="center"
                        >
                            {formatCount(rate.total, ...text.units)}
                            {'\n'}
                            {formatInteger(rate.count)} {text.successLabel}
                        </AppText>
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
            alignItems: 'center',
            padding: SPACING.sm,
            borderWidth: 1,
            borderColor: colors.outline,
            borderRadius: RADIUS.control,
        },
        favorite: {
            borderColor: colors.accent,
            backgroundColor: applyOpacity(colors.accent, 0.08),
        },
        bar: { alignSelf: 'stretch', marginBottom: SPACING.xs },
    }),
)
