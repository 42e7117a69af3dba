import { useMemo } from 'react'
import { useListPlayersQuery } from '@/store'
import { createPlayerNames, type PlayerNames } from '@/utils/playerNames'

export function usePlayerNames(): PlayerNames {
    const { data: players } = useListPlayersQuery()
    return useMemo(() => createPlayerNames(players ?? []), [players])
}
