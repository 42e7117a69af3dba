import type { JSX } from 'react'
import { StyleSheet } from 'react-native'
import { Card } from '@/components/atoms/Card'
import { IconButton } from '@/components/atoms/IconButton'
import { LinkButton } from '@/components/atoms/LinkButton'
import { TeamSwatch } from '@/components/atoms/TeamSwatch'
import { ListRow } from '@/components/molecules/ListRow'
import { usePlayerNames } from '@/hooks/usePlayerNames'
import { useToggle } from '@/hooks/useToggle'
import { SPACING } from '@/theme'
import type { Side } from '@/types'
import { COLOR_LABELS } from '@/utils/labels'
import { describeMoment, type LineupMoment } from '@/utils/lineupMoments'
import { listSwitchTimes, setSwitchTimes } from '@/utils/setupEditing'
import { MomentPickerSheet } from './MomentPickerSheet'
import type { SetupFieldProps } from './setupFieldProps'

export interface PositionSwitchesFieldProps extends SetupFieldProps {
    side: Side
    moments: LineupMoment[]
}

/** The times at which one team's doubles partners traded attack and defense. */
export function PositionSwitchesField(props: PositionSwitchesFieldProps): JSX.Element {
    const { setup, onChange, side, moments } = props
    const picker = useToggle()
    const { getPlayerName } = usePlayerNames()
    const team = setup.teams[side]
    const timesMs = listSwitchTimes(team)
    const label = `${COLOR_LABELS[team.color]} switched positions`

    function changeTimes(newTimesMs: number[]): void {
        picker.close()
        onChange(setSwitchTimes(setup, side, newTimesMs))
    }

    return (
        <Card style={styles.card}>
            {timesMs.map((tMs, index) => (
                <ListRow
                    key={tMs}
                    leading={<TeamSwatch color={team.color} />}
                    title={describeMoment(moments, tMs)}
                    subtitle={`${getPlayerName(team.segments[index + 1].attackPlayerId)} moves to attack`}
                    trailing={
                        <IconButton
                            icon="close"
                            label={`Remove switch: ${describeMoment(moments, tMs)}`}
                            onPress={() => changeTimes(timesMs.filter(other => other !== tMs))}
                        />
                    }
                />
            ))}
            <LinkButton label={label} icon="plus" onPress={picker.open} />
            {picker.isOpen && (
                <MomentPickerSheet
                    title={label}
                    moments={moments}
                    onSelect={tMs => changeTimes([...timesMs, tMs])}
                    onDismiss={picker.close}
                />
            )}
        </Card>
    )
}

const styles = StyleSheet.create({
    card: { gap: 0, paddingVertical: 0, paddingLeft: SPACING.md, paddingRight: 0 },
})
