import type { JSX } from 'react'
import { QueryView } from '@/components/molecules/QueryView'
import { Screen } from '@/components/molecules/Screen'
import { ScreenHeader } from '@/components/molecules/ScreenHeader'
import { describeCompetition } from '@/components/organisms/competitions/matchText'
import { MembershipList } from '@/components/organisms/competitions/MembershipList'
import type { ScreenProps } from '@/navigation/routes'
import { useAssignMatchesMutation, useListCompetitionsQuery } from '@/store'

export function TournamentMatchesScreen({ route }: ScreenProps<'TournamentMatches'>): JSX.Element {
    const { competitionId } = route.params
    const query = useListCompetitionsQuery()
    const [assignMatches] = useAssignMatchesMutation()
    return (
        <Screen>
            <ScreenHeader title="Matches in this tournament" />
            <QueryView query={query}>
                {competitions => (
                    <MembershipList
                        items={competitions.filter(
                            ({ kind, parentId }) =>
                                kind === 'match' && [competitionId, null].includes(parentId),
                        )}
                        getId={match => match.id}
                        describeItem={match => ({
                            title: match.name,
                            subtitle: describeCompetition(match),
                            isMember: match.parentId === competitionId,
                        })}
                        setMembership={(id, isMember) =>
                            assignMatches({
                                matchIds: [id],
                                tournamentId: isMember ? competitionId : null,
                            }).unwrap()
                        }
                        hint="Any match that is in no other tournament can be added. A match that you remove is kept."
                        emptyTitle="No matches to add"
                    />
                )}
            </QueryView>
        </Screen>
    )
}
