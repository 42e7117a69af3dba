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
    items: MenuItem[]
}

/** The overflow button and the sheet of actions that it opens. */
export function MenuButton({ title, items }: MenuButtonProps): JSX.Element {
    const menu = useToggle()

    function selectItem(item: MenuItem): void {
        menu.close()
        item.onPress()
    }

    return (
        <>
            <IconButton icon="dots-vertical" label="More actions" onPress={menu.open} />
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
