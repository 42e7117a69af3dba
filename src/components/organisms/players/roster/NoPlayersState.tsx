import type { JSX } from 'react'
import { Button } from '@/components/atoms/Button'
import { TableDrawing } from '@/components/drawings/TableDrawing'
import { EmptyState } from '@/components/molecules/EmptyState'

export interface NoPlayersStateProps {
    onAddPlayer: () => void
}

export function NoPlayersState({ onAddPlayer }: NoPlayersStateProps): JSX.Element {
    return (
        <EmptyState
            illustration={<TableDrawing hasFigures />}
            title="No players yet"
            message="Add yourself and the people you play. Each profile adds up a player’s sets and shows how they do against every opponent."
        >
            <Button label="Add a player" icon="account-plus" onPress={onAddPlayer} />
        </EmptyState>
    )
}
