import { useNavigation } from '@react-navigation/native'
import type { JSX } from 'react'
import { Button } from '@/components/atoms/Button'
import { FloatingButton } from '@/components/atoms/FloatingButton'
import { Dialog } from '@/components/molecules/Dialog'
import { useAction } from '@/hooks/useAction'
import { usePlayerNames } from '@/hooks/usePlayerNames'
import { useToggle } from '@/hooks/useToggle'
import type { SetListItem } from '@/services/data/sets/listSets'
import { useLazyGetSetQuery } from '@/store'
import { COLOR_LABELS } from '@/utils/labels'
import { createNextSetup } from '@/utils/setupEditing'

export interface NextSetButtonProps {
    lastSet: SetListItem
}

/** Opens New set with the teams of the match's last set. */
export function NextSetButton({ lastSet }: NextSetButtonProps): JSX.Element {
    const navigation = useNavigation()
    const question = useToggle()
    const { getTeamName } = usePlayerNames()
    const [getSet] = useLazyGetSetQuery()
    const openNextSet = useAction(async (hasChangedSides: boolean) => {
        const { set } = await getSet(lastSet.id).unwrap()
        question.close()
        navigation.navigate('NewSet', { setup: createNextSetup(set, hasChangedSides) })
    })
    const team = lastSet.teams.A
    return (
        <>
            <FloatingButton label="Next set" icon="video-plus" onPress={question.open} />
            {question.isOpen && (
                <Dialog
                    title="Did the teams change sides?"
                    message={`In the last set, ${getTeamName(team)} played ${COLOR_LABELS[team.color]}.`}
                    onDismiss={question.close}
                    actions={
                        <>
                            <Button
                                label="Same sides"
                                variant="outlined"
                                onPress={() => openNextSet.run(false)}
                            />
                            <Button label="Changed sides" onPress={() => openNextSet.run(true)} />
                        </>
                    }
                />
            )}
        </>
    )
}
