import type { JSX } from 'react'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Card } from '@/components/atoms/Card'
import { IconButton } from '@/components/atoms/IconButton'
import { Row } from '@/components/atoms/Row'
import { TeamSwatch } from '@/components/atoms/TeamSwatch'
import { SPACING, TOUCH_TARGET } from '@/theme'
import { COLOR_LABELS } from '@/utils/labels'
import { MIN_LEG_COUNT, removeLeg } from '@/utils/setupEditing'
import { LineupFields } from './LineupFields'
import type { ValidatedSetupFieldProps } from './setupFieldProps'
import { SideColumns } from './SideColumns'

export interface RelayLegCardProps extends ValidatedSetupFieldProps {
    legIndex: number
    /** The leg ends when either team reaches this score. */
    closingScore: number
}

export function RelayLegCard({ legIndex, closingScore, ...props }: RelayLegCardProps): JSX.Element {
    const { setup, onChange } = props
    return (
        <Card style={styles.card}>
            <Row style={styles.header}>
                <AppText variant="title">Leg {legIndex + 1}</AppText>
                <AppText variant="caption" tone="muted" style={styles.closingScore}>
                    to {closingScore}
                </AppText>
                {setup.teams.A.segments.length > MIN_LEG_COUNT && (
                    <IconButton
                        icon="close"
                        label={`Remove leg ${legIndex + 1}`}
                        onPress={() => onChange(removeLeg(setup, legIndex))}
                    />
                )}
            </Row>
            <SideColumns
                renderSide={side => (
                    <>
                        <Row style={styles.team}>
                            <TeamSwatch color={setup.teams[side].color} />
                            <AppText variant="captionStrong" tone="muted">
                                {COLOR_LABELS[setup.teams[side].color]}
                            </AppText>
                        </Row>
                        <LineupFields {...props} side={side} segmentIndex={legIndex} />
                    </>
                )}
            />
        </Card>
    )
}

const styles = StyleSheet.create({
    card: { gap: 0, padding: SPACING.md, paddingTop: 0 },
    header: { minHeight: TOUCH_TARGET, marginRight: -SPACING.md },
    closingScore: { flex: 1 },
    team: { marginBottom: SPACING.xs },
})
