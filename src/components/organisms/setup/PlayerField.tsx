import type { JSX } from 'react'
import { Avatar } from '@/components/atoms/Avatar'
import { ListRow } from '@/components/molecules/ListRow'
import { SelectField } from '@/components/molecules/SelectField'
import { type NameOption, NamePickerSheet } from '@/components/organisms/NamePickerSheet'
import { usePlayerNames } from '@/hooks/usePlayerNames'
import { useToggle } from '@/hooks/useToggle'
import { playerNameSchema } from '@/services/validation'
import { useCreatePlayerMutation, useListPlayersQuery } from '@/store'
import { OPPOSING_SIDE, type Player, type SetSetup, type Side, SIDES } from '@/types'
import { COLOR_LABELS } from '@/utils/labels'
import { listPlayerIds } from '@/utils/playerNames'
import { assignPlayer, NO_PLAYER, type PlayerSlot } from '@/utils/setupEditing'
import type { ValidatedSetupFieldProps } from './setupFieldProps'

const NO_PARTNER_LABEL = 'No partner'
const ROLE_LABELS = { attackPlayerId: 'Attack', defensePlayerId: 'Defense' }

export interface PlayerFieldProps extends ValidatedSetupFieldProps {
    slot: PlayerSlot
}

function createOption(setup: SetSetup, side: Side, { id, name }: Player): NameOption {
    const playerSide = SIDES.find(entry => listPlayerIds(setup.teams[entry].segments).includes(id))
    return {
        id,
        name,
        leading: <Avatar name={name} />,
        subtitle: playerSide && `Plays for ${COLOR_LABELS[setup.teams[playerSide].color]}`,
        isDisabled: setup.format === 'relay' && playerSide === OPPOSING_SIDE[side],
    }
}

export function PlayerField({ setup, onChange, showsErrors, slot }: PlayerFieldProps): JSX.Element {
    const picker = useToggle()
    const { data: players = [] } = useListPlayersQuery()
    const { getPlayerName } = usePlayerNames()
    const [createPlayer] = useCreatePlayerMutation()

    const team = setup.teams[slot.side]
    const segment = team.segments[slot.segmentIndex]
    const isRelay = setup.format === 'relay'
    const isOptional = isRelay && slot.role === 'defensePlayerId'
    const hasNoPartner = isOptional && segment.defensePlayerId === segment.attackPlayerId
    const playerId = hasNoPartner ? NO_PLAYER : segment[slot.role]
    const label = setup.format === '1v1' ? 'Player' : ROLE_LABELS[slot.role]
    const legLabel = isRelay ? `, leg ${slot.segmentIndex + 1}` : ''
    const title = `${COLOR_LABELS[team.color]} ${label.toLowerCase()}${legLabel}`

    function selectPlayer(id: string): void {
        picker.close()
        onChange(assignPlayer(setup, slot, id))
    }

    return (
        <>
            <SelectField
                isNested
                label={label}
                accessibilityLabel={title}
                value={playerId === NO_PLAYER ? null : getPlayerName(playerId)}
                placeholder={hasNoPartner ? NO_PARTNER_LABEL : 'Choose'}
                hasError={showsErrors && playerId === NO_PLAYER && !hasNoPartner}
                onPress={picker.open}
            />
            {picker.isOpen && (
                <NamePickerSheet
                    title={title}
                    noun="player"
                    options={players.map(player => createOption(setup, slot.side, player))}
                    selectedId={playerId}
                    nameSchema={playerNameSchema}
                    createOption={name => createPlayer({ name }).unwrap()}
                    onSelect={selectPlayer}
                    onDismiss={picker.close}
                >
                    {isOptional && (
                        <ListRow
                            title={NO_PARTNER_LABEL}
                            subtitle="One player holds all four rods in this leg"
                            isSelected={hasNoPartner}
                            onPress={() => selectPlayer(segment.attackPlayerId)}
                        />
                    )}
                </NamePickerSheet>
            )}
        </>
    )
}
