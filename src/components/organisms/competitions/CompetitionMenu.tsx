import { useNavigation } from '@react-navigation/native'
import type { JSX } from 'react'
import { ConfirmDialog } from '@/components/molecules/ConfirmDialog'
import { MenuButton } from '@/components/molecules/MenuButton'
import { useAction } from '@/hooks/useAction'
import { useToggle } from '@/hooks/useToggle'
import { useDeleteCompetitionMutation } from '@/store'
import type { Competition } from '@/types'

const KINDS = {
    match: {
        editHint: 'Name, date, tournament and format',
        contentNoun: 'sets',
        contentRoute: 'MatchSets',
    },
    tournament: {
        editHint: 'Name, date and format',
        contentNoun: 'matches',
        contentRoute: 'TournamentMatches',
    },
} as const

export interface CompetitionMenuProps {
    competition: Competition
}

export function CompetitionMenu({ competition }: CompetitionMenuProps): JSX.Element {
    const { id, kind, name } = competition
    const { editHint, contentNoun, contentRoute } = KINDS[kind]
    const navigation = useNavigation()
    const confirmation = useToggle()
    const [deleteCompetition] = useDeleteCompetitionMutation()
    const deletion = useAction(async () => {
        await deleteCompetition(id).unwrap()
        navigation.goBack()
    })
    return (
        <>
            <MenuButton
                title={name}
                items={[
                    {
                        title: `Edit ${kind}`,
                        subtitle: editHint,
                        icon: 'pencil-outline',
                        onPress: () => navigation.navigate('EditCompetition', { competition }),
                    },
                    {
                        title: `Add or remove ${contentNoun}`,
                        icon: 'playlist-edit',
                        onPress: () => navigation.navigate(contentRoute, { competitionId: id }),
                    },
                    {
                        title: `Delete ${kind}`,
                        icon: 'delete-outline',
                        isDestructive: true,
                        onPress: confirmation.open,
                    },
                ]}
            />
            {confirmation.isOpen && (
                <ConfirmDialog
                    title={`Delete this ${kind}?`}
                    message={`“${name}” is deleted. Its ${contentNoun} and their statistics are kept, without a ${kind}.`}
                    confirmLabel={`Delete ${kind}`}
                    isDestructive
                    onConfirm={deletion.run}
                    onCancel={confirmation.close}
                />
            )}
        </>
    )
}
