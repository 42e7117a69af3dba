import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { Circle, G } from 'react-native-svg'
import { AppText } from '@/components/atoms/AppText'
import { getRodDrawingX } from '@/components/drawings/drawingGeometry'
import { useLayout } from '@/hooks/useLayout'
import { FONTS, SPACING, useTheme } from '@/theme'
import { type ByRod, type BySide, TABLE_LENGTH_MM, TABLE_RODS, TABLE_WIDTH_MM } from '@/types'
import { formatInteger } from '@/utils/formatNumber'
import { SHORT_ROD_LABELS } from '@/utils/labels'
import { ChartText } from './ChartText'
import { MapFrame } from './MapFrame'
import { RodLines } from './RodLines'

const CENTER_Y = TABLE_WIDTH_MM / 2
const VISIBLE_WIDTH_MM = 490
const MIN_RADIUS = 36
const MAX_RADIUS = 70
const DIMMED_OPACITY = 0.3

export interface RodMapTeam {
    color: string
    /** A rod without an entry has no figures. */
    rods: Partial<ByRod<{ played: number; lost: number }>>
    isDimmed: boolean
}

export interface RodMapProps {
    description: string
    teams: BySide<RodMapTeam>
}

/** Shortens a count to what fits inside a disc. */
function formatDiscCount(count: number): string {
    return count < 1000 ? String(count) : `${(count / 1000).toFixed(count < 9950 ? 1 : 0)}k`
}

/** The balls played on each rod as discs on the table, and the balls lost under it. */
export function RodMap({ description, teams }: RodMapProps): JSX.Element {
    const { colors } = useTheme()
    const narrowStyle = useLayout().isNarrow && styles.narrow
    const columns = TABLE_RODS.map(({ side, rod }) => ({
        ...teams[side],
        rod,
        balls: teams[side].rods[rod],
    }))
    const maxPlayed = Math.max(1, ...columns.map(({ balls }) => balls?.played ?? 0))
    const getOpacity = ({ isDimmed }: RodMapTeam): number => (isDimmed ? DIMMED_OPACITY : 1)
    return (
        <View style={styles.map}>
            <MapFrame
                description={description}
                viewBox={[0, CENTER_Y - VISIBLE_WIDTH_MM / 2, TABLE_LENGTH_MM, VISIBLE_WIDTH_MM]}
            >
                <RodLines
                    colors={{ A: teams.A.color, B: teams.B.color }}
                    opacities={{ A: getOpacity(teams.A), B: getOpacity(teams.B) }}
                    strokeWidth={9}
                />
                {columns.map(({ balls, color, isDimmed }, index) => {
                    if (!balls) {
                        return null
                    }
                    const label = formatDiscCount(balls.played)
                    const share = Math.sqrt(balls.played / maxPlayed)
                    const radius = MIN_RADIUS + (MAX_RADIUS - MIN_RADIUS) * share
                    const x = getRodDrawingX(index)
                    const disc = { cx: x, cy: CENTER_Y, r: Math.max(radius, label.length * 17) }
                    return (
                        <G key={index}>
                            <Circle {...disc} fill={colors.playfield} />
                            <Circle {...disc} fill={color} opacity={isDimmed ? 0.2 : 1} />
                            <ChartText
                                x={x}
                                y={CENTER_Y}
                                size={58}
                                font="condensedBold"
                                color={isDimmed ? colors.muted : colors.onAccent}
                            >
                                {label}
                            </ChartText>
                        </G>
                    )
                })}
            </MapFrame>
            <View aria-hidden style={styles.labels}>
                {columns.map(({ balls, rod, isDimmed }, index) => (
                    <View key={index} style={styles.column}>
                        {balls && !isDimmed && (
                            <>
                                <AppText
                                    tone="muted"
                                    allowFontScaling={false}
                                    style={[styles.rod, narrowStyle]}
                                >
                                    {SHORT_ROD_LABELS[rod]}
                                </AppText>
                                <AppText
                                    allowFontScaling={false}
                                    style={[styles.lost, narrowStyle]}
                                >
                                    {formatInteger(balls.lost)} lost
                                </AppText>
                            </>
                        )}
                    </View>
                ))}
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    map: { gap: SPACING.xs },
    labels: { flexDirection: 'row' },
    column: { flex: 1 },
    narrow: { fontSize: 11.5 },
    rod: { marginHorizontal: -SPACING.xs, fontSize: 12, lineHeight: 16, textAlign: 'center' },
    lost: { fontFamily: FONTS.condensed, fontSize: 14, lineHeight: 16, textAlign: 'center' },
})
