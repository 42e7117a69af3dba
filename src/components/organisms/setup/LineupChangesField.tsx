import range from 'lodash/range'
import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { SectionLabel } from '@/components/atoms/SectionLabel'
import { SPACING } from '@/theme'
import { SIDES } from '@/types'
import type { LineupMoment } from '@/utils/lineupMoments'
import { LegStartField } from './LegStartField'
import { PositionSwitchesField } from './PositionSwitchesField'
import type { SetupFieldProps } from './setupFieldProps'

export interface LineupChangesFieldProps extends SetupFieldProps {
    moments: LineupMoment[]
}

/** When the lineups changed during a doubles set or a relay. */
export function LineupChangesField(props: LineupChangesFieldProps): JSX.Element | null {
    const { format, teams } = props.setup
    if (format === '1v1') return null
    return (
        <View style={styles.field}>
            <SectionLabel>During the set</SectionLabel>
            {format === '2v2'
                ? SIDES.map(side => <PositionSwitchesField key={side} {...props} side={side} />)
                : range(1, teams.A.segments.length).map(legIndex => (
                      <LegStartField key={legIndex} {...props} legIndex={legIndex} />
                  ))}
        </View>
    )
}

const styles = StyleSheet.create({
    field: { gap: SPACING.sm },
})
