import { useNavigation } from '@react-navigation/native'
import type { JSX } from 'react'
import { ConfirmDialog } from '@/components/molecules/ConfirmDialog'
import { MenuButton } from '@/components/molecules/MenuButton'
import { useAction } from '@/hooks/useAction'
import { useToggle } from '@/hooks/useToggle'
import { useDeleteSetMutation } from '@/store'
import { formatScore } from '@/utils/formatNumber'
import type { SetReportData } from './setReportData'

export interface SetReportMenuProps {
    title: string
    report: SetReportData
}

export function SetReportMenu({ title, report }: SetReportMenuProps): JSX.Element {
    const navigation = useNavigation()
    const confirmation = useToggle()
    const [deleteSet] = useDeleteSetMutation()
    const setId = report.set.id
    const [left, right] = report.teams
    const deletion = useAction(async () => {
        await deleteSet(setId).unwrap()
        navigation.goBack()
    })
    return (
        <>
            <MenuButton
                title={title}
                items={[
                    {
                        title: 'Edit set',
                        subtitle: 'Players, positions, match and date',
                        icon: 'pencil-outline',
                        onPress: () => navigation.navigate('EditSet', { setId }),
                    },
                    {
                        title: 'Delete set',
                        icon: 'delete-outline',
                        isDestructive: true,
                        onPress: confirmation.open,
                    },
                ]}
            />
            {confirmation.isOpen && (
                <ConfirmDialog
                    title="Delete this set?"
                    message={`${left.name} ${formatScore(left.score, right.score)} ${right.name}\n\nThe result and its statistics will be removed, also from its match and the players’ profiles. This cannot be undone.`}
                    confirmLabel="Delete set"
                    isDestructive
                    onConfirm={deletion.run}
                    onCancel={confirmation.close}
                />
            )}
        </>
    )
}
