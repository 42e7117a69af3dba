import type { JSX } from 'react'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Row } from '@/components/atoms/Row'
import { useLayout } from '@/hooks/useLayout'
import { PaneRow } from './PaneRow'
import { describeTeam } from './reportText'
import type { ReportTeams } from './Scoreboard'
import { SubjectSwatch } from './SubjectSwatch'

export interface PaneHeadersProps {
    teams: ReportTeams
}

/** Each team's name and score over its pane. A folded phone in landscape gets a lower one. */
export function PaneHeaders({ teams }: PaneHeadersProps): JSX.Element {
    const { isUnfolded } = useLayout()
    return (
        <PaneRow
            panes={teams.map(team => (
                <Row accessible role="group" aria-label={`${describeTeam(team)}: ${team.score}`}>
                    <SubjectSwatch subject={team} />
                    <AppText variant="name" numberOfLines={isUnfolded ? 2 : 1} style={styles.name}>
                        {team.name}
                    </AppText>
                    {team.label !== team.name && (
                        <AppText variant="overline" tone="muted">
                            {team.label}
                        </AppText>
                    )}
                    <AppText
                        variant={isUnfolded ? 'figureLarge' : 'figure'}
                        align="right"
                        style={styles.score}
                    >
                        {team.score}
                    </AppText>
                </Row>
            ))}
        />
    )
}

const styles = StyleSheet.create({
    name: { flexShrink: 1 },
    score: { flexGrow: 1, flexShrink: 0 },
})
