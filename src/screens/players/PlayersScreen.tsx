import type { JSX } from 'react'
import { FloatingButton } from '@/components/atoms/FloatingButton'
import { QueryView } from '@/components/molecules/QueryView'
import { Screen } from '@/components/molecules/Screen'
import { TabHeader } from '@/components/molecules/TabHeader'
import { NoPlayersState } from '@/components/organisms/players/roster/NoPlayersState'
import { PlayerNameDialog } from '@/components/organisms/players/roster/PlayerNameDialog'
import { Roster } from '@/components/organisms/players/roster/Roster'
import { useToggle } from '@/hooks/useToggle'
import { useListRosterQuery } from '@/store'

export function PlayersScreen(): JSX.Element {
    const rosterQuery = useListRosterQuery()
    const creation = useToggle()
    const header = <TabHeader title="Players" />
    return (
        <Screen isTab>
            <QueryView query={rosterQuery} fallbackHeader={header}>
                {entries =>
                    entries.length > 0 ? (
                        <>
                            <Roster header={header} entries={entries} />
                            <FloatingButton
                                label="New player"
                                icon="account-plus"
                                onPress={creation.open}
                            />
                        </>
                    ) : (
                        <>
                            {header}
                            <NoPlayersState onAddPlayer={creation.open} />
                        </>
                    )
                }
            </QueryView>
            {creation.isOpen && <PlayerNameDialog onClose={creation.close} />}
        </Screen>
    )
}
