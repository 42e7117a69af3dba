import type { JSX } from 'react'
import { ListRow } from '@/components/molecules/ListRow'
import { SelectField } from '@/components/molecules/SelectField'
import { useToggle } from '@/hooks/useToggle'
import { describeMoment, type LineupMoment } from '@/utils/lineupMoments'
import { setLegStart } from '@/utils/setupEditing'
import { MomentPickerSheet } from './MomentPickerSheet'
import type { SetupFieldProps } from './setupFieldProps'

const AUTOMATIC_LABEL = 'Follows the score'

export interface LegStartFieldProps extends SetupFieldProps {
    legIndex: number
    moments: LineupMoment[]
}

export function LegStartField(props: LegStartFieldProps): JSX.Element {
    const { setup, onChange, legIndex, moments } = props
    const picker = useToggle()
    const { A, B } = setup.teams
    const startMs = A.segments[legIndex].startMs ?? B.segments[legIndex].startMs
    const label = `Start of leg ${legIndex + 1}`

    function selectStart(newStartMs: number | null): void {
        picker.close()
        onChange(setLegStart(setup, legIndex, newStartMs))
    }

    return (
        <>
            <SelectField
                label={label}
                value={startMs === null ? AUTOMATIC_LABEL : describeMoment(moments, startMs)}
                onPress={picker.open}
            />
            {picker.isOpen && (
                <MomentPickerSheet
                    title={label}
                    moments={moments}
                    selectedMs={startMs}
                    onSelect={selectStart}
                    onDismiss={picker.close}
                >
                    <ListRow
                        title={AUTOMATIC_LABEL}
                        subtitle="After the goal that closes the leg before"
                        isSelected={startMs === null}
                        onPress={() => selectStart(null)}
                    />
                </MomentPickerSheet>
            )}
        </>
    )
}
