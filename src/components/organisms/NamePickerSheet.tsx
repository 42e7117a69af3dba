import { type JSX, type ReactNode, useState } from 'react'
import { StyleSheet } from 'react-native'
import type { ZodType } from 'zod'
import { AppText } from '@/components/atoms/AppText'
import { ListRow, type ListRowProps } from '@/components/molecules/ListRow'
import { SearchField } from '@/components/molecules/SearchField'
import { Sheet } from '@/components/molecules/Sheet'
import { useAction } from '@/hooks/useAction'
import { SPACING } from '@/theme'
import { formatInteger } from '@/utils/formatNumber'
import { filterByName, findByName } from '@/utils/nameSearch'

/** A longer list is narrowed by typing, which keeps the sheet quick to open. */
const MAX_OPTION_COUNT = 40

export interface NameOption extends Pick<ListRowProps, 'subtitle' | 'leading'> {
    id: string
    name: string
    isDisabled?: boolean
}

export interface NamePickerSheetProps {
    title: string
    /** "player" or "match". */
    noun: string
    options: NameOption[]
    selectedId: string | null
    nameSchema: ZodType<string>
    onSelect: (id: string) => void
    /** Saves a record with the typed name and returns it. */
    createOption: (name: string) => Promise<{ id: string }>
    onDismiss: () => void
    /** Rows above the options while nothing is typed, such as "No match". */
    children?: ReactNode
}

/** Picks a record by name, or adds one with the typed name. */
export function NamePickerSheet(props: NamePickerSheetProps): JSX.Element {
    const { title, noun, options, selectedId, nameSchema, onSelect, createOption } = props
    const [query, setQuery] = useState('')
    const create = useAction(async (name: string) => onSelect((await createOption(name)).id))
    const filteredOptions = filterByName(options, query)
    const hiddenCount = filteredOptions.length - MAX_OPTION_COUNT
    const isTyping = query.trim() !== ''
    const { data: newName, error: nameError } = nameSchema.safeParse(query)
    const exactOption = findByName(filteredOptions, query)

    function submitQuery(): void {
        if (exactOption && !exactOption.isDisabled) onSelect(exactOption.id)
        else if (newName && filteredOptions.length === 0) create.run(newName)
    }

    const hints = [
        isTyping && nameError?.issues[0].message,
        !isTyping && options.length === 0 && `Type a name to add your first ${noun}.`,
        hiddenCount > 0 && `Type a name to search ${formatInteger(hiddenCount)} more.`,
    ]
    return (
        <Sheet
            title={title}
            onDismiss={props.onDismiss}
            header={
                <SearchField
                    label={`Search or add a ${noun}`}
                    autoFocus={options.length === 0}
                    onChangeText={setQuery}
                    onSubmitEditing={submitQuery}
                />
            }
        >
            {!isTyping && props.children}
            {filteredOptions.slice(0, MAX_OPTION_COUNT).map(option => (
                <ListRow
                    key={option.id}
                    title={option.name}
                    subtitle={option.subtitle}
                    leading={option.leading}
                    isSelected={option.id === selectedId}
                    isDisabled={option.isDisabled}
                    onPress={() => onSelect(option.id)}
                />
            ))}
            {newName !== undefined && (
                <ListRow
                    icon="plus-circle-outline"
                    title={`Add “${newName}”`}
                    subtitle={exactOption ? `Another ${noun} already has this name` : `New ${noun}`}
                    onPress={() => create.run(newName)}
                />
            )}
            {hints.filter(Boolean).map(hint => (
                <AppText key={String(hint)} tone="muted" style={styles.hint}>
                    {hint}
                </AppText>
            ))}
        </Sheet>
    )
}

const styles = StyleSheet.create({
    hint: { paddingVertical: SPACING.md },
})
