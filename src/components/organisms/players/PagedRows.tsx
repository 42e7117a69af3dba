import { Fragment, type JSX, type ReactNode, useState } from 'react'
import { View } from 'react-native'
import { Button } from '@/components/atoms/Button'
import { Divider } from '@/components/atoms/Divider'

const INITIAL_ROW_COUNT = 5
/** The rows scroll with their page and are not virtualized, so a long list opens in steps. */
const ADDED_ROW_COUNT = 20

export interface PagedRowsProps<Item> {
    items: readonly Item[]
    /** The plural of what a row is, for the screen reader. */
    noun: string
    getKey: (item: Item) => string
    renderRow: (item: Item) => ReactNode
}

export function PagedRows<Item>(props: PagedRowsProps<Item>): JSX.Element {
    const { items, noun, getKey, renderRow } = props
    const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT)
    const addedCount = Math.min(ADDED_ROW_COUNT, items.length - rowCount)
    return (
        <View>
            {items.slice(0, rowCount).map(item => (
                <Fragment key={getKey(item)}>
                    <Divider />
                    {renderRow(item)}
                </Fragment>
            ))}
            {addedCount > 0 && (
                <>
                    <Divider />
                    <Button
                        label={`Show ${addedCount} more`}
                        accessibilityLabel={`Show ${addedCount} more ${noun}`}
                        variant="text"
                        onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)}
                    />
                </>
            )}
        </View>
    )
}
