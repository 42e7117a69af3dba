import type { JSX } from 'react'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Row } from '@/components/atoms/Row'
import { useLayout } from '@/hooks/useLayout'
import { SPACING } from '@/theme'
import type { ReportSubject } from './reportSubject'
import { describeTeam } from './reportText'
import { ScoreboardTeam } from './ScoreboardTeam'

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

/** Both teams on either side of the score. */
export function Scoreboard({ teams }: ScoreboardProps): JSX.Element {
    const { isNarrow } = useLayout()
    const scoreVariant =
        isNarrow || teams.some(({ score }) => score >= 10) ? 'display' : 'figureLarge'
    const isSquad = teams.some(({ playerNames = [] }) => playerNames.length > 2)
    const pairVariant = isNarrow ? 'bodyStrong' : 'name'
    const nameVariant = isSquad ? 'captionStrong' : pairVariant

    const [left, right] = teams.map((team, index) => (
        <ScoreboardTeam team={team} nameVariant={nameVariant} isTrailing={index === 1} />
    ))
    return (
        <Row
            accessible
            role="group"
            aria-label={`Score: ${teams.map(team => `${describeTeam(team)} ${team.score}`).join(', ')}`}
            gap="sm"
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
    score: { marginVertical: -SPACING.xs },
})
