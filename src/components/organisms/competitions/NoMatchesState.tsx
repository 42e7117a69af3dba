import type { JSX } from 'react'
import { Button } from '@/components/atoms/Button'
import { BracketIllustration } from '@/components/drawings/BracketIllustration'
import { EmptyState } from '@/components/molecules/EmptyState'
import { useNewCompetition } from '@/hooks/competitions/useNewCompetition'

export function NoMatchesState(): JSX.Element {
    const openForm = useNewCompetition()
    return (
        <EmptyState
            illustration={<BracketIllustration />}
            title="Group your sets into matches"
            message="A match adds up its sets into one result and one report. A tournament ranks the teams of its matches."
        >
            <Button label="New match" icon="plus" onPress={() => openForm('match')} />
            <Button
                label="New tournament"
                variant="outlined"
                onPress={() => openForm('tournament')}
            />
        </EmptyState>
    )
}
