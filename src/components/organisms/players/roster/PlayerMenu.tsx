import type { JSX } from 'react'
import { MenuButton } from '@/components/molecules/MenuButton'
import { useToggle } from '@/hooks/useToggle'
import type { Player } from '@/types'
import { DeletePlayerDialog } from './DeletePlayerDialog'
import { PlayerNameDialog } from './PlayerNameDialog'

export interface PlayerMenuProps {
    player: Player
    onDeleted?: () => void
}

export function PlayerMenu({ player, onDeleted }: PlayerMenuProps): JSX.Element {
    const renaming = useToggle()
    const deletion = useToggle()
    return (
        <>
            <MenuButton
                title={player.name}
                label={`More actions for ${player.name}`}
                items={[
                    { title: 'Rename player', icon: 'pencil-outline', onPress: renaming.open },
                    {
                        title: 'Delete player',
                        icon: 'delete-outline',
                        isDestructive: true,
                        onPress: deletion.open,
                    },
                ]}
            />
            {renaming.isOpen && (
                <PlayerNameDialog
                    playerId={player.id}
                    initialName={player.name}
                    onClose={renaming.close}
                />
            )}
            {deletion.isOpen && (
                <DeletePlayerDialog
                    player={player}
                    onDeleted={onDeleted ?? deletion.close}
                    onCancel={deletion.close}
                />
            )}
        </>
    )
}
