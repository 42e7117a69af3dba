import type { JSX } from 'react'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Icon } from '@/components/atoms/Icon'
import { TeamSwatch } from '@/components/atoms/TeamSwatch'
import { Touchable } from '@/components/atoms/Touchable'
import { ListRow } from '@/components/molecules/ListRow'
import { Sheet } from '@/components/molecules/Sheet'
import { useToggle } from '@/hooks/useToggle'
import { SPACING, TOUCH_TARGET } from '@/theme'
import { type BySide, type Side, TEAM_COLORS, type TeamColor } from '@/types'
import { COLOR_LABELS } from '@/utils/labels'
import { changeColor } from '@/utils/setupEditing'
import type { SetupFieldProps } from './setupFieldProps'

const SIDE_LABELS: BySide<string> = { A: 'Left', B: 'Right' }

export interface TeamColorFieldProps extends SetupFieldProps {
    side: Side
}

export function TeamColorField({ setup, onChange, side }: TeamColorFieldProps): JSX.Element {
    const picker = useToggle()
    const { color } = setup.teams[side]

    function selectColor(newColor: TeamColor): void {
        picker.close()
        onChange(changeColor(setup, side, newColor))
    }

    return (
        <>
            <Touchable
                aria-label={`${SIDE_LABELS[side]} team color: ${COLOR_LABELS[color]}`}
                onPress={picker.open}
                style={styles.field}
            >
                <TeamSwatch color={color} />
                <AppText variant="bodyStrong" style={styles.label}>
                    {SIDE_LABELS[side]} · {COLOR_LABELS[color]}
                </AppText>
                <Icon name="palette-outline" size={22} />
            </Touchable>
            {picker.isOpen && (
                <Sheet title="Color of the figures" onDismiss={picker.close}>
                    {TEAM_COLORS.map(option => (
                        <ListRow
                            key={option}
                            title={COLOR_LABELS[option]}
                            leading={<TeamSwatch color={option} size={24} />}
                            isSelected={option === color}
                            onPress={() => selectColor(option)}
                        />
                    ))}
                </Sheet>
            )}
        </>
    )
}

const styles = StyleSheet.create({
    field: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    label: { flex: 1 },
})
