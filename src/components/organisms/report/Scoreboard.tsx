import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Row } from '@/components/atoms/Row'

import { useLayout } from '@/hooks/useLayout'
import { SPACING } from '@/theme'
import type { ReportSubject } from './reportSubject'
import { describeTeam } from './reportText'
import { SubjectSwatch } from './SubjectSwatch'

const MAX_NAME_LINE_COUNT = 3

/** A team with its result: goals in a set, sets won in a match. */
export interface ReportTeam extends ReportSubject {
    /** The players. It may equal `label`, which is then not repeated. */
    name: string
    /** The players of `name` one by one. Each then takes a line, so that a long name hides no other. */
    playerNames?: readonly string[]
    score: number
}

export type ReportTeams = readonly [ReportTeam, ReportTeam]

export interface ScoreboardProps {
    teams: ReportTeams
}

function listNameLines({ name, playerNames = [name] }: ReportTeam): readonly string[] {
    if (playerNames.length <= MAX_NAME_LINE_COUNT) {
        return playerNames
    }
    const shownNames = playerNames.slice(0, MAX_NAME_LINE_COUNT - 1)
    return [...shownNames, `and ${playerNames.length - shownNames.length} more`]
}

/** Both teams on either side of the score. */
export function Scoreboard({ teams }: ScoreboardProps): JSX.Element {
    const { isNarrow } = useLayout()
    const scoreVariant =
        isNarrow || teams.some(({ score }) => score >= 10) ? 'display' : 'figureLarge'
    const isSquad = teams.some(({ playerNames = [] }) => playerNames.length > 2)
    const nameVariant = isNarrow ? 'bodyStrong' : 'name'

    const [left, right] = teams.map((team, index) => (
        <View style={styles.team}>
            <Row style={index === 1 && styles.mirrored}>
                <SubjectSwatch subject={team} />
                {team.label !== team.name && (
                    <AppText variant="overline" tone="muted" numberOfLines={1}>
                        {team.label}
                    </AppText>
                )}
            </Row>
            {listNameLines(team).map((line, lineIndex, lines) => (
                <AppText
                    key={lineIndex}
                    variant={isSquad ? 'captionStrong' : nameVariant}
                    align={index === 1 ? 'right' : 'left'}
                    numberOfLines={lines.length > 1 ? 1 : 2}
                    maxFontSizeMultiplier={1.3}
                >
                    {line}
                </AppText>
            ))}
        </View>
    ))
    return (
        <Row
            accessible
            role="group"
            aria-label={`Score: ${teams.map(team => `${describeTeam(team)} ${team.score}`).join(', ')}`}
            gap="md"
        >
            {left}
            <AppText variant={scoreVariant} style={styles.score}>
                {teams[0].score}
                <AppText variant={scoreVariant} tone="muted">
                    {'\u200a–\u200a'}
                </AppText>
                {teams[1].score}
            </AppText>
            {right}
        </Row>
    )
}

const styles = StyleSheet.create({
    team: { flex: 1, alignSelf: 'flex-start', paddingTop: SPACING.xs },
    score: { marginVertical: -SPACING.xs },
    mirrored: { flexDirection: 'row-reverse' },
})
