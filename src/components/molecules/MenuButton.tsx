import type { JSX } from 'react'
import type { IconName } from '@/components/atoms/Icon'
import { IconButton } from '@/components/atoms/IconButton'
import { useToggle } from '@/hooks/useToggle'
import { ListRow } from './ListRow'
import { Sheet } from './Sheet'

export interface MenuItem {
    title: string
    subtitle?: string
    icon: IconName
    isDestructive?: boolean
    onPress: () => void
}

export interface MenuButtonProps {
    title: string
    /** Read by the screen reader. */
    label?: string
    items: MenuItem[]
    onOpen?: () => void
}

/** The overflow button and the sheet of actions that it opens. */
export function MenuButton({
    title,
    label = 'More actions',
    items,
    onOpen,
}: MenuButtonProps): JSX.Element {
    const menu = useToggle()

    function openMenu(): void {
        onOpen?.()
        menu.open()
    }

    function selectItem(item: MenuItem): void {
        menu.close()
        item.onPress()
    }

    return (
        <>
            <IconButton icon="dots-vertical" label={label} onPress={openMenu} />
            {menu.isOpen && (
                <Sheet title={title} onDismiss={menu.close}>
                    {items.map(item => (
                        <ListRow key={item.title} {...item} onPress={() => selectItem(item)} />
                    ))}
                </Sheet>
            )}
        </>
    )
}
