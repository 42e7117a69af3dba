import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { Card } from '@/components/atoms/Card'
import { LinkButton } from '@/components/atoms/LinkButton'
import { Row } from '@/components/atoms/Row'
import { SectionLabel } from '@/components/atoms/SectionLabel'
import { SPACING } from '@/theme'
import { swapPlayers } from '@/utils/setupEditing'
import { LineupFields } from './LineupFields'
import { RelayLegsField } from './RelayLegsField'
import type { ValidatedSetupFieldProps } from './setupFieldProps'
import { SideColumns } from './SideColumns'
import { TeamColorField } from './TeamColorField'

export function TeamsField(props: ValidatedSetupFieldProps): JSX.Element {
    const { setup, onChange } = props
    const isRelay = setup.format === 'relay'
    return (
        <View style={styles.field}>
            <Row isSpread style={styles.header}>
                <SectionLabel>Teams</SectionLabel>
                <LinkButton
                    label="Swap sides"
                    icon="swap-horizontal"
                    onPress={() => onChange(swapPlayers(setup))}
                />
            </Row>
            <SideColumns
                renderSide={side => (
                    <Card style={[styles.card, isRelay && styles.relayCard]}>
                        <TeamColorField setup={setup} onChange={onChange} side={side} />
                        {!isRelay && <LineupFields {...props} side={side} segmentIndex={0} />}
                    </Card>
                )}
            />
            {isRelay && <RelayLegsField {...props} />}
        </View>
    )
}

const styles = StyleSheet.create({
    field: { gap: SPACING.md },
    // The link's touch target already spaces the row.
    header: { marginVertical: -SPACING.md },
    card: { flexGrow: 1, gap: 0, padding: SPACING.md, paddingTop: 0 },
    relayCard: { paddingBottom: 0 },
})
