import type { JSX } from 'react'
import { QueryView } from '@/components/molecules/QueryView'
import { Screen } from '@/components/molecules/Screen'
import { ScreenHeader } from '@/components/molecules/ScreenHeader'
import { MembershipList } from '@/components/organisms/competitions/MembershipList'
import { usePlayerNames } from '@/hooks/usePlayerNames'
import type { ScreenProps } from '@/navigation/routes'
import type { SetListItem } from '@/services/data/sets/listSets'
import { useAssignSetsMutation, useListSetsQuery } from '@/store'
import { formatScore } from '@/utils/formatNumber'
import { formatDate, formatTimeOfDay } from '@/utils/formatTime'

function describeSet({ recordedAt, status, score }: SetListItem): string {
    const result = status === 'done' ? formatScore(score.A, score.B) : 'Pending'
    return `${formatDate(recordedAt)} · ${formatTimeOfDay(recordedAt)} · ${result}`
}

export function MatchSetsScreen({ route }: ScreenProps<'MatchSets'>): JSX.Element {
    const matchId = route.params.competitionId
    const query = useListSetsQuery()
    const { getTeamName } = usePlayerNames()
    const [assignSets] = useAssignSetsMutation()
    return (
        <Screen>
            <ScreenHeader title="Sets in this match" />
            <QueryView query={query}>
                {sets => (
                    <MembershipList
                        items={sets.filter(set => [matchId, null].includes(set.competitionId))}
                        getId={set => set.id}
                        describeItem={set => ({
                            title: `${getTeamName(set.teams.A)}\nvs ${getTeamName(set.teams.B)}`,
                            subtitle: describeSet(set),
                            isMember: set.competitionId === matchId,
                        })}
                        setMembership={(id, isMember) =>
                            assignSets({
                                setIds: [id],
                                matchId: isMember ? matchId : null,
                            }).unwrap()
                        }
                        hint="Any set that is in no other match can be added. A set that you remove is kept."
                        emptyTitle="No sets to add"
                    />
                )}
            </QueryView>
        </Screen>
    )
}
