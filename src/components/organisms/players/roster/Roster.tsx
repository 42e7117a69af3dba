import { type JSX, type ReactNode, useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { CardList } from '@/components/molecules/CardList'
import { SearchField } from '@/components/molecules/SearchField'
import { PaneHeader } from '@/components/organisms/players/PaneHeader'
import type { RosterEntry } from '@/services/data/profiles/listRoster'
import { SPACING } from '@/theme'
import { filterByName } from '@/utils/nameSearch'
import { NoSearchResults } from './NoSearchResults'
import { RosterCard } from './RosterCard'

export interface RosterProps {
    /** The screen's title, which shares a row with the search field in a wide window. */
    header: ReactNode
    entries: RosterEntry[]
}

export function Roster({ header, entries }: RosterProps): JSX.Element {
    const [query, setQuery] = useState('')
    const matches = useMemo(() => filterByName(entries, query), [entries, query])
    return (
        <>
            <PaneHeader title={header}>
                <View style={styles.search}>
                    <SearchField label="Search players" onChangeText={setQuery} />
                </View>
            </PaneHeader>
            <CardList
                items={matches}
                getKey={entry => entry.id}
                renderCard={entry => <RosterCard entry={entry} />}
                emptyState={<NoSearchResults query={query.trim()} />}
            />
        </>
    )
}

const styles = StyleSheet.create({
    search: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
})
