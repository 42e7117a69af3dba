import { Fragment, type JSX } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Card } from '@/components/atoms/Card'
import { Divider } from '@/components/atoms/Divider'
import { Row } from '@/components/atoms/Row'
import { usePlayerNames } from '@/hooks/usePlayerNames'
import type { Standing } from '@/statistics'
import { COMPACT_MAX_FONT_SCALE, SPACING } from '@/theme'
import { formatCount, formatScore } from '@/utils/formatNumber'
import { keepNamesUnbroken } from '@/utils/playerNames'

const WINS_WIDTH = 32
const GOALS_WIDTH = 52

export interface StandingsCardProps {
    standings: Standing[]
}

function describeRecord(standing: Standing): string {
    const { matchesDrawn, matchesLost, setsWon, setsLost } = standing
    const draws = matchesDrawn > 0 ? ` · ${matchesDrawn} drawn` : ''
    return `${matchesLost} lost${draws} · sets ${formatScore(setsWon, setsLost)}`
}

export function StandingsCard({ standings }: StandingsCardProps): JSX.Element {
    const { joinPlayerNames } = usePlayerNames()
    const columnScale = Math.min(useWindowDimensions().fontScale, COMPACT_MAX_FONT_SCALE)
    const numberColumn = { align: 'right', maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE } as const
    const winsColumn = { ...numberColumn, style: { minWidth: WINS_WIDTH * columnScale } }
    const goalsColumn = { ...numberColumn, style: { minWidth: GOALS_WIDTH * columnScale } }
    return (
        <Card style={styles.card}>
            <Row>
                <AppText role="heading" variant="title" style={styles.team}>
                    Standings
                </AppText>
                <AppText aria-hidden variant="caption" tone="muted" {...winsColumn}>
                    Wins
                </AppText>
                <AppText aria-hidden variant="caption" tone="muted" {...goalsColumn}>
                    Goals
                </AppText>
            </Row>
            {standings.map((standing, index) => {
                const name = joinPlayerNames(standing.playerIds)
                const goals = formatScore(standing.goalsFor, standing.goalsAgainst)
                const wins = formatCount(standing.matchesWon, 'win')
                const tone = index === 0 && standing.matchesWon > 0 ? 'accent' : 'muted'
                return (
                    <Fragment key={standing.playerIds.join()}>
                        <Divider />
                        <Row
                            accessible
                            role="group"
                            aria-label={`${index + 1}. ${name}: ${wins}, goals ${goals}, ${describeRecord(standing)}`}
                        >
                            <AppText variant="figureSmall" tone={tone} style={styles.rank}>
                                {index + 1}
                            </AppText>
                            <View style={styles.team}>
                                <AppText
                                    variant="bodyStrong"
                                    maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                                >
                                    {keepNamesUnbroken(name)}
                                </AppText>
                                <AppText
                                    variant="caption"
                                    tone="muted"
                                    maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                                >
                                    {describeRecord(standing)}
                                </AppText>
                            </View>
                            <AppText variant="figureSmall" {...winsColumn}>
                                {standing.matchesWon}
                            </AppText>
                            <AppText {...goalsColumn}>{goals}</AppText>
                        </Row>
                    </Fragment>
                )
            })}
        </Card>
    )
}

const styles = StyleSheet.create({
    card: { gap: SPACING.sm },
    rank: { minWidth: 18 },
    team: { flex: 1 },
})
