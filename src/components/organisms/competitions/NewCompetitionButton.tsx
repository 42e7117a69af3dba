import type { JSX } from 'react'
import { FloatingButton } from '@/components/atoms/FloatingButton'
import { ListRow } from '@/components/molecules/ListRow'
import { Sheet } from '@/components/molecules/Sheet'
import { useNewCompetition } from '@/hooks/competitions/useNewCompetition'
import { useToggle } from '@/hooks/useToggle'
import type { CompetitionKind } from '@/types'

export function NewCompetitionButton(): JSX.Element {
    const sheet = useToggle()
    const openForm = useNewCompetition()

    function selectKind(kind: CompetitionKind): void {
        sheet.close()
        openForm(kind)
    }

    return (
        <>
            <FloatingButton label="Create" icon="plus" onPress={sheet.open} />
            {sheet.isOpen && (
                <Sheet title="Create" onDismiss={sheet.close}>
                    <ListRow
                        icon="trophy-outline"
                        title="New match"
                        subtitle="Several sets between two teams"
                        onPress={() => selectKind('match')}
                    />
                    <ListRow
                        icon="tournament"
                        title="New tournament"
                        subtitle="Several matches, with standings"
                        onPress={() => selectKind('tournament')}
                    />
                </Sheet>
            )}
        </>
    )
}
