import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '@/theme'
import type { Side } from '@/types'
import { PlayerField } from './PlayerField'
import type { ValidatedSetupFieldProps } from './setupFieldProps'

export interface LineupFieldsProps extends ValidatedSetupFieldProps {
    side: Side
    segmentIndex: number
}

export function LineupFields({ side, segmentIndex, ...props }: LineupFieldsProps): JSX.Element {
    return (
        <View style={styles.fields}>
            <PlayerField {...props} slot={{ side, segmentIndex, role: 'attackPlayerId' }} />
            {props.setup.format !== '1v1' && (
                <PlayerField {...props} slot={{ side, segmentIndex, role: 'defensePlayerId' }} />
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    fields: { gap: SPACING.sm },
})
