import { useNavigation } from '@react-navigation/native'
import type { JSX } from 'react'
import { MenuButton, type MenuItem } from '@/components/molecules/MenuButton'
import { useToggle } from '@/hooks/useToggle'
import type { SetDetail } from '@/services/data/sets/loadSetDetail'
import { DeleteUnfinishedSetDialog } from './DeleteUnfinishedSetDialog'

export interface UnfinishedSetMenuProps {
    detail: SetDetail
    title: string
    /** The screen's own actions, which come first. */
    items: MenuItem[]
    onOpen?: () => void
}

/** The overflow menu of a set that still has its video. */
export function UnfinishedSetMenu({
    detail,
    items,
    ...menuProps
}: UnfinishedSetMenuProps): JSX.Element {
    const navigation = useNavigation()
    const deletion = useToggle()
    const commonItems: MenuItem[] = [
        {
            title: 'Edit set',
            subtitle: 'Players, positions, match and date',
            icon: 'pencil-outline',
            onPress: () => navigation.navigate('EditSet', { setId: detail.set.id }),
        },
        {
            title: 'Delete set',
            icon: 'delete-outline',
            isDestructive: true,
            onPress: deletion.open,
        },
    ]
    return (
        <>
            <MenuButton {...menuProps} items={[...items, ...commonItems]} />
            {deletion.isOpen && (
                <DeleteUnfinishedSetDialog detail={detail} onCancel={deletion.close} />
            )}
        </>
    )
}
