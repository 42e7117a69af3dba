import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Row } from '@/components/atoms/Row'
import { useLayout } from '@/hooks/useLayout'
import { RADIUS, SPACING, type TextVariant, useTheme } from '@/theme'
import { getSubjectColor } from './reportSubject'
import type { ReportTeam } from './Scoreboard'
import { SubjectSwatch } from './SubjectSwatch'

const MAX_NAME_LINE_COUNT = 3
/** A longer word may not fit the column. It is cut off, since wrapping would break it in two. */
const LONG_WORD_PATTERN = /[^\s-]{13}/

export interface ScoreboardTeamProps {
    team: ReportTeam
    nameVariant: TextVariant
    isTrailing: boolean
}

function listNameLines({ name, playerNames = [name] }: ReportTeam): readonly string[] {
    if (playerNames.length <= MAX_NAME_LINE_COUNT) {
        return playerNames
    }
    const shownNames = playerNames.slice(0, MAX_NAME_LINE_COUNT - 1)
    return [...shownNames, `and ${playerNames.length - shownNames.length} more`]
}

/** One side of the scoreboard: the players under the team's color, or beside a stripe of it. */
export function ScoreboardTeam({
    team,
    nameVariant,
    isTrailing,
}: ScoreboardTeamProps): JSX.Element {
    const theme = useTheme()
    const { isNarrow } = useLayout()
    const hasColorLabel = team.label !== team.name
    const direction = isTrailing && styles.mirrored
    return (
        <Row
            gap={isNarrow ? 'xs' : 'sm'}
            style={[styles.team, direction, hasColorLabel && styles.topAligned]}
        >
            {!hasColorLabel && (
                <View style={[styles.stripe, { backgroundColor: getSubjectColor(theme, team) }]} />
            )}
            <View style={styles.names}>
                {hasColorLabel && (
                    <Row style={direction}>
                        <SubjectSwatch subject={team} />
                        <AppText
                            variant="overline"
                            tone="muted"
                            numberOfLines={1}
                            maxFontSizeMultiplier={1.3}
                        >
                            {team.label}
                        </AppText>
                    </Row>
                )}
                {listNameLines(team).map((line, index, lines) => (
                    <AppText
                        key={index}
                        variant={nameVariant}
                        align={isTrailing ? 'right' : 'left'}
                        numberOfLines={lines.length > 1 || LONG_WORD_PATTERN.test(line) ? 1 : 2}
                        maxFontSizeMultiplier={1.3}
                    >
                        {line}
                    </AppText>
                ))}
            </View>
        </Row>
    )
}

const styles = StyleSheet.create({
    team: { flex: 1, marginTop: SPACING.xs },
    topAligned: { alignSelf: 'flex-start' },
    mirrored: { flexDirection: 'row-reverse' },
    names: { flex: 1 },
    stripe: { width: SPACING.xs, alignSelf: 'stretch', borderRadius: RADIUS.pill },
})
