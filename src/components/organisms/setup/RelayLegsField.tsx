import type { JSX } from 'react'
import { StyleSheet } from 'react-native'
import { Button } from '@/components/atoms/Button'
import { Card } from '@/components/atoms/Card'
import { Stepper } from '@/components/molecules/Stepper'
import { SPACING } from '@/theme'
import { DEFAULT_GOALS_PER_LEG } from '@/types'
import { addLeg } from '@/utils/setupEditing'
import { RelayLegCard } from './RelayLegCard'
import type { ValidatedSetupFieldProps } from './setupFieldProps'

const MAX_GOALS_PER_LEG = 40

export function RelayLegsField(props: ValidatedSetupFieldProps): JSX.Element {
    const { setup, onChange } = props
    const goalsPerLeg = setup.goalsPerLeg ?? DEFAULT_GOALS_PER_LEG
    return (
        <>
            <Card style={styles.stepperCard}>
                <Stepper
                    label="Goals per leg"
                    value={goalsPerLeg}
                    min={1}
                    max={MAX_GOALS_PER_LEG}
                    onChange={value => onChange({ ...setup, goalsPerLeg: value })}
                />
            </Card>
            {setup.teams.A.segments.map((_, legIndex) => (
                <RelayLegCard
                    key={legIndex}
                    {...props}
                    legIndex={legIndex}
                    closingScore={(legIndex + 1) * goalsPerLeg}
                />
            ))}
            <Button
                label="Add a leg"
                icon="plus"
                variant="text"
                onPress={() => onChange(addLeg(setup))}
            />
        </>
    )
}

const styles = StyleSheet.create({
    stepperCard: { paddingVertical: 0, paddingLeft: SPACING.md, paddingRight: 0 },
})
