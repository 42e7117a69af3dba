import { useNavigation } from '@react-navigation/native'
import { useGetPreferencesQuery } from '@/store'
import type { Competition, CompetitionKind } from '@/types'

/** Returns a function that opens the form for a new match or tournament. */
export function useNewCompetition(): (kind: CompetitionKind, tournament?: Competition) => void {
    const navigation = useNavigation()
    const lastFormat = useGetPreferencesQuery().data?.lastSetup?.format
    return (kind, tournament) =>
        navigation.navigate('EditCompetition', {
            competition: {
                kind,
                name: '',
                parentId: tournament?.id ?? null,
                date: Date.now(),
                format: tournament?.format ?? lastFormat ?? '1v1',
            },
        })
}
